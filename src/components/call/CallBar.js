import {useNavigation} from '@react-navigation/native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore} from '../../hooks/useRuntime';
import {selectCallMedia} from '../../stores/call/callMediaStore';
import {
  selectCurrentCall,
  selectRingingCall,
} from '../../stores/call/callSelectors';
import {describeCall} from '../../utils/call/callParty';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';
import CallTimer from './CallTimer';

const TEXT_PROPS = {
  variant: 'secondary',
  weight: 'semibold',
  color: 'on-primary',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.4,
};

const getStatus = (call, {isRinging, isReconnecting}) => {
  if (isRinging) {
    return 'Incoming call';
  }
  if (isReconnecting) {
    return 'Reconnecting…';
  }
  if (call.state === 'held') {
    return 'On hold';
  }
  return call.timerStartMs ? (
    <CallTimer startMs={call.timerStartMs} />
  ) : (
    'Calling…'
  );
};

const CallBarButton = ({call, isRinging}) => {
  const navigation = useNavigation();
  const {title} = describeCall(call, usePartyResolver());
  const isReconnecting = useStore(
    'callMedia',
    state => selectCallMedia(state, call.id).isReconnecting,
  );

  return (
    <Touchable
      aria-label={`Return to call, ${title}`}
      onPress={() =>
        navigation.navigate(isRinging ? 'Ringing' : 'InCall', undefined, {
          pop: true,
        })
      }
      className="min-h-11 flex-row items-center gap-2 bg-accept px-4">
      <Icon name="call" size={16} color="on-primary" />
      <Typography {...TEXT_PROPS} className="flex-1">
        {title}
      </Typography>
      <Typography {...TEXT_PROPS} isTabular>
        {getStatus(call, {isRinging, isReconnecting})}
      </Typography>
      <Icon name="chevron-forward" size={16} color="on-primary" />
    </Touchable>
  );
};

/** The green bar that leads back to a minimized call. */
const CallBar = () => {
  const ringingCall = useStore('calls', selectRingingCall);
  const currentCall = useStore('calls', selectCurrentCall);
  const call = ringingCall ?? currentCall;

  return call && <CallBarButton call={call} isRinging={Boolean(ringingCall)} />;
};

export default CallBar;
