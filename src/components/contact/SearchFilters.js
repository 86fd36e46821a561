import {useState} from 'react';
import {View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {listNumbers} from '../../utils/contact/contactFields';
import {SEARCH_PERIODS, SEARCH_TYPES} from '../../utils/contact/searchFilters';
import ActionSheet from '../ActionSheet';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Sheet from '../Sheet';
import PeoplePicker from './PeoplePicker';

/** Opens a chooser while unset; once set, shows value and clears it. */
const FilterChip = ({icon, name, value, onOpen, onClear}) =>
  value ? (
    <Chip
      isSelected
      icon={icon}
      label={value}
      aria-label={`Clear ${name.toLowerCase()} filter: ${value}`}
      trailingIcon="close"
      onPress={onClear}
    />
  ) : (
    <Chip
      icon={icon}
      label={name}
      trailingIcon="chevron-down"
      onPress={onOpen}
    />
  );

/** The type, person and date filters. filters is {type, person, period}; onChange receives the changed ones. */
const SearchFilters = ({filters: {type, person, period}, onChange}) => {
  const resolveParty = usePartyResolver();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const handlePickPerson = party => {
    const {name, contact} = resolveParty(party);
    closeSheet();
    onChange({
      person: party.userId
        ? {name, userId: party.userId}
        : {name, numbers: contact ? listNumbers(contact) : [party.e164]},
    });
  };

  const handleSelectType = value =>
    onChange(
      value === 'contacts'
        ? {type: value, person: undefined, period: undefined}
        : {type: value},
    );

  return (
    <>
      <ChipRow>
        {SEARCH_TYPES.map(({value, label}) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === type}
            onPress={() => handleSelectType(value)}
          />
        ))}
      </ChipRow>
      {type !== 'contacts' && (
        <View className="-mt-1">
          <ChipRow>
            <FilterChip
              icon="person-outline"
              name="Person"
              value={person?.name}
              onOpen={() => setOpenSheet('person')}
              onClear={() => onChange({person: undefined})}
            />
            <FilterChip
              icon="calendar-outline"
              name="Date"
              value={period?.label}
              onOpen={() => setOpenSheet('period')}
              onClear={() => onChange({period: undefined})}
            />
          </ChipRow>
        </View>
      )}
      <Sheet isVisible={openSheet === 'person'} onClose={closeSheet}>
        <PeoplePicker
          sources={['colleagues', 'contacts', 'numbers']}
          onPick={handlePickPerson}
        />
      </Sheet>
      <ActionSheet
        isVisible={openSheet === 'period'}
        title="Date"
        actions={SEARCH_PERIODS.map(option => ({
          label: option.label,
          onPress: () => onChange({period: option}),
        }))}
        onClose={closeSheet}
      />
    </>
  );
};

export default SearchFilters;
