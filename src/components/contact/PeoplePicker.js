import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';
import {useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {usePickerSections} from '../../hooks/contact/usePickerSections';
import {getPartyKey} from '../../utils/contact/pickerOptions';
import {showToast} from '../../utils/showToast';
import EmptyState from '../EmptyState';
import SearchField from '../SearchField';
import ColleagueLoadBanner from './ColleagueLoadBanner';
import NoResultsState from './NoResultsState';
import PickerRow from './PickerRow';
import SectionedList from './SectionedList';
import SelectionChips from './SelectionChips';
import StoreListState from './StoreListState';

const NUMBER_HINT = 'Type a phone number with its area code.';

const PickerEmptyState = ({sources, query}) => {
  const hasColleagues = sources.includes('colleagues');
  const storeName = hasColleagues ? 'colleagues' : 'contacts';
  const hint = sources.includes('numbers') ? NUMBER_HINT : undefined;

  if (query.trim() !== '') {
    return <NoResultsState query={query} message={hint} />;
  }
  return (
    <StoreListState
      storeName={storeName}
      errorTitle={`Couldn’t load ${storeName}`}>
      <EmptyState
        icon="people-outline"
        title={
          hasColleagues ? 'No one else to choose' : 'No contacts to choose'
        }
        message={
          hint ??
          (hasColleagues
            ? 'Colleagues appear here once they have an account.'
            : 'Contacts appear here once you add them.')
        }
      />
    </StoreListState>
  );
};

/**
 * A search field over a list of people, which fills its parent.
 *
 * sources lists what can be chosen: 'colleagues' ({userId}); 'contacts', 'groups', 'numbers' and
 * 'shortCodes' ({e164}, the last two as typed); 'wholeContacts' ({contactId}).
 * With onPick a tap picks one party; with selection and onSelectionChange it toggles up to maxCount.
 * header scrolls with the unfiltered list, and stays when that list is empty.
 */
const PeoplePicker = ({
  sources = ['colleagues'],
  selection,
  onSelectionChange,
  onPick,
  excludedUserIds = [],
  excludedNumbers = [],
  maxCount = Infinity,
  header,
}) => {
  const [query, setQuery] = useState('');
  const listQuery = useDeferredValue(query);
  const sections = usePickerSections({
    sources,
    query: listQuery,
    excludedKeys: [...excludedUserIds, ...excludedNumbers],
  });
  const listHeader = listQuery === '' ? header : null;
  // An empty, unfiltered list shows the failed load itself.
  const showsLoadBanner =
    sources.includes('colleagues') &&
    (listQuery.trim() !== '' || sections.some(({items}) => items.length > 0));
  const isSelected = ({parties}) =>
    differenceBy(parties, selection, getPartyKey).length === 0;

  const removeParties = parties =>
    onSelectionChange(differenceBy(selection, parties, getPartyKey));

  const addParties = parties => {
    const extendedSelection = unionBy(selection, parties, getPartyKey);
    if (extendedSelection.length > maxCount) {
      showToast(`You can choose up to ${maxCount}.`);
      return;
    }
    onSelectionChange(extendedSelection);
    setQuery('');
  };

  const handlePress = option => {
    if (onPick) {
      onPick(option.parties[0]);
    } else if (isSelected(option)) {
      removeParties(option.parties);
    } else {
      addParties(option.parties);
    }
  };

  const renderRow = option => (
    <PickerRow
      option={option}
      isSelected={onPick ? undefined : isSelected(option)}
      onPress={() => handlePress(option)}
    />
  );

  return (
    <View className="flex-1">
      <SearchField
        className="mx-4 mb-1"
        placeholder={
          sources.every(source => source === 'colleagues')
            ? 'Name or extension'
            : 'Name or number'
        }
        value={query}
        onChangeText={setQuery}
      />
      {selection?.length > 0 && (
        <SelectionChips
          selection={selection}
          onRemove={party => removeParties([party])}
        />
      )}
      {showsLoadBanner && <ColleagueLoadBanner />}
      <SectionedList
        resetKey={listQuery}
        sections={sections}
        renderRow={renderRow}
        ListHeaderComponent={listHeader}>
        {listHeader}
        <PickerEmptyState sources={sources} query={listQuery} />
      </SectionedList>
    </View>
  );
};

export default PeoplePicker;
