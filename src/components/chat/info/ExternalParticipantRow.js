import {useNavigation} from '@react-navigation/native';
import {useParty} from '../../../hooks/useParty';
import {useIsOffline} from '../../../hooks/useRuntime';
import {useStartCall} from '../../../hooks/useStartCall';
import {canCallNumber} from '../../../utils/chat/externalNumbers';
import {joinDetails} from '../../../utils/joinDetails';
import PartyAvatar from '../../contact/PartyAvatar';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';

const ExternalParticipantRow = ({e164, isOptedOut, isBlocked}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const {name, isKnown, formattedNumber} = useParty({e164});

  return (
    <ListRow
      leading={<PartyAvatar e164={e164} size={40} />}
      title={name}
      subtitle={joinDetails(
        isKnown && formattedNumber,
        isOptedOut && 'Replied STOP',
        isBlocked && 'Blocked',
      )}
      action={
        canCallNumber(e164) && (
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            disabled={isOffline}
            onPress={() => startCall({number: e164})}
          />
        )
      }
      onPress={() => navigation.navigate('ContactProfile', {e164})}
    />
  );
};

export default ExternalParticipantRow;
