import {View} from 'react-native';
import {useLoadedValue} from '../../hooks/call/useLoadedValue';
import {useStore} from '../../hooks/useRuntime';
import {formatDayLabel, formatDurationInUnits} from '../../utils/formatTime';
import Typography from '../Typography';

const getBody = ({excerpt, durationSec}) => {
  if (excerpt) {
    return `“${excerpt}”`;
  }
  return durationSec
    ? `You talked for ${formatDurationInUnits(durationSec)}`
    : null;
};

/** The last call or text with the caller. It is an extra, so a failure to load it shows nothing. */
const CallerContextCard = ({callId}) => {
  const loadCallerContext = useStore('calls', state => state.loadCallerContext);
  const {value: context} = useLoadedValue(loadCallerContext, callId);

  if (!context?.kind) {
    return null;
  }
  const body = getBody(context);

  return (
    <View className="mt-6 gap-1 self-stretch rounded-card bg-surface p-3.5">
      <Typography variant="caption" weight="semibold" color="text-secondary">
        Last {context.kind} · {formatDayLabel(context.occurredAt)}
      </Typography>
      {body && (
        <Typography variant="secondary" numberOfLines={3}>
          {body}
        </Typography>
      )}
    </View>
  );
};

export default CallerContextCard;
