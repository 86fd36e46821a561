import {useState} from 'react';
import {View} from 'react-native';
import HeaderButton from '../../components/HeaderButton';
import NoResultsState from '../../components/contact/NoResultsState';
import RecentSearches from '../../components/contact/RecentSearches';
import SearchFilters from '../../components/contact/SearchFilters';
import SearchResultList from '../../components/contact/SearchResultList';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import {useSearchResults} from '../../hooks/contact/useSearchResults';
import {useStore} from '../../hooks/useRuntime';

const MAX_QUERY_LENGTH = 200;

const SearchScreen = ({navigation, route}) => {
  const saveQuery = useStore('search', state => state.saveQuery);
  const [query, setQuery] = useState(
    route.params?.query?.slice(0, MAX_QUERY_LENGTH) ?? '',
  );
  const [filters, setFilters] = useState({});
  const results = useSearchResults({query, ...filters});
  const hasFilters = Object.values(filters).some(Boolean);

  const updateFilters = changes =>
    setFilters(previous => ({...previous, ...changes}));

  return (
    <ScreenContainer hasHeader={false}>
      <View className="flex-row items-center gap-1 pb-1 pl-4 pr-2 pt-1.5">
        <SearchField
          autoFocus
          className="flex-1"
          placeholder="Search"
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
        />
        <HeaderButton label="Cancel" onPress={() => navigation.goBack()} />
      </View>
      <SearchFilters filters={filters} onChange={updateFilters} />
      <OfflineBanner
        className="mx-4 mt-1"
        message="Searching only what’s saved on this phone."
      />
      {query.trim() === '' ? (
        <RecentSearches onSelect={setQuery} />
      ) : (
        <SearchResultList
          results={results}
          query={query}
          type={filters.type}
          onOpenResult={() => saveQuery(query)}
          onShowAll={type => updateFilters({type})}>
          <NoResultsState
            query={query}
            message={
              hasFilters ? 'Nothing matches with these filters.' : undefined
            }
            action={
              hasFilters && {
                label: 'Clear filters',
                onPress: () => setFilters({}),
              }
            }
          />
        </SearchResultList>
      )}
    </ScreenContainer>
  );
};

export default SearchScreen;
