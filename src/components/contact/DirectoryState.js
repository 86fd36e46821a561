import {useNavigation} from '@react-navigation/native';
import {useStore} from '../../hooks/useRuntime';
import ListState from '../ListState';
import NoResultsState from './NoResultsState';

/** Stands in for an empty segment of Contacts: loading, failed, no match for query, or children. */
const DirectoryState = ({storeName, errorTitle, query, children}) => {
  const navigation = useNavigation();
  const {isLoaded, error, synchronize} = useStore(storeName, state => state);

  return (
    <ListState
      isLoading={!isLoaded}
      error={isLoaded ? null : error}
      errorTitle={errorTitle}
      onRetry={synchronize}>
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
    </ListState>
  );
};

export default DirectoryState;
