import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useStore} from '../../hooks/useRuntime';
import {getContactName} from '../../utils/contact/contactFields';
import {getPartyKey} from '../../utils/contact/pickerOptions';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

const MAX_CHIP_COUNT = 50;

/** The most recently selected parties, newest first. A tap removes one. */
const SelectionChips = ({selection, onRemove}) => {
  const resolveParty = usePartyResolver();
  const contactsById = useStore('contacts', state => state.contactsById);
  const getName = party =>
    contactsById[party.contactId]
      ? getContactName(contactsById[party.contactId])
      : resolveParty(party).name;

  return (
    <ChipRow>
      {selection
        .slice(-MAX_CHIP_COUNT)
        .reverse()
        .map(party => (
          <Chip
            key={getPartyKey(party)}
            tone="primary"
            label={getName(party)}
            aria-label={`Remove ${getName(party)}`}
            trailingIcon="close"
            onPress={() => onRemove(party)}
          />
        ))}
    </ChipRow>
  );
};

export default SelectionChips;
