import {useNavigation} from '@react-navigation/native';
import {usePartyResolver} from '../../../hooks/usePartyResolver';
import {useStore} from '../../../hooks/useRuntime';
import {canCallNumber} from '../../../utils/chat/externalNumbers';
import Card from '../../Card';
import SectionHeader from '../../SectionHeader';
import SettingRow from '../../SettingRow';
import ExternalParticipantRow from './ExternalParticipantRow';

/** The customers of an SMS thread. An unknown number can be saved as a contact. */
const ExternalParticipants = ({
  conversation: {externalNumbers, optedOutNumbers},
}) => {
  const navigation = useNavigation();
  const resolveParty = usePartyResolver();
  const blockEntries = useStore('blockList', state => state.entriesByNumber);

  const renderRows = e164 => {
    const {isKnown, formattedNumber} = resolveParty({e164});
    return [
      <ExternalParticipantRow
        key={e164}
        e164={e164}
        isOptedOut={optedOutNumbers.includes(e164)}
        isBlocked={Boolean(blockEntries[e164])}
      />,
      !isKnown && canCallNumber(e164) && (
        <SettingRow
          key={`add-${e164}`}
          icon="person-add-outline"
          label="Add as contact"
          aria-label={`Add ${formattedNumber} as contact`}
          onPress={() => navigation.navigate('ContactEditor', {e164})}
        />
      ),
    ];
  };

  return (
    <>
      <SectionHeader
        title={externalNumbers.length > 1 ? 'Customers' : 'Customer'}
      />
      <Card>{externalNumbers.flatMap(renderRows)}</Card>
    </>
  );
};

export default ExternalParticipants;
