import {useNavigation} from '@react-navigation/native';
import NoResultsState from './NoResultsState';
import StoreListState from './StoreListState';

/** Stands in for an empty segment of Contacts: loading, failed, no match for query, or children. */
const DirectoryState = ({storeName, errorTitle, query, children}) => {
  const navigation = useNavigation();

  return (
    <StoreListState storeName={storeName} errorTitle={errorTitle}>
      {query.trim() === '' ? (
        children
      ) : (
        <NoResultsState
          query={query}
          message="Nothing in this list matches."
          action={{
            label: 'Search everything',
            onPress: () => navigation.navigate('Search', {query}),
          }}
        />
      )}
    </StoreListState>
  );
};

export default DirectoryState;
