import {useNavigation} from '@react-navigation/native';
import {useParty} from '../../../hooks/useParty';
import {useStartCall} from '../../../hooks/useStartCall';
import {joinDetails} from '../../../utils/joinDetails';
import PartyAvatar from '../../contact/PartyAvatar';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';

const ExternalParticipantRow = ({e164, isOptedOut, isBlocked}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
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
        <IconButton
          icon="call-outline"
          label={`Call ${name}`}
          onPress={() => startCall({number: e164})}
        />
      }
      onPress={() => navigation.navigate('ContactProfile', {e164})}
    />
  );
};

export default ExternalParticipantRow;
