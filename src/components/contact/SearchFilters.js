import {useState} from 'react';
import {View} from 'react-native';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {listNumbers} from '../../utils/contact/contactFields';
import {
  createPeriod,
  listPresetPeriods,
  SEARCH_TYPES,
} from '../../utils/contact/searchFilters';
import ActionSheet from '../ActionSheet';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Sheet from '../Sheet';
import DateRangePicker from './DateRangePicker';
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
  // 'person', 'period' or 'dateRange'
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

  const periodActions = [
    ...listPresetPeriods().map(preset => ({
      label: preset.label,
      onPress: () => onChange({period: preset}),
    })),
    {label: 'Choose dates…', onPress: () => setOpenSheet('dateRange')},
  ];

  const renderDateRangePicker = selectAction => (
    <DateRangePicker
      onSubmit={dateRange =>
        selectAction({
          onPress: () => onChange({period: createPeriod(dateRange)}),
        })
      }
    />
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
        actions={periodActions}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'dateRange'}
        actions={[]}
        renderHeader={renderDateRangePicker}
        onClose={closeSheet}
      />
    </>
  );
};

export default SearchFilters;
