import {useStore} from '../../hooks/useRuntime';
import ListState from '../ListState';

/** A ListState for the list of storeName. Once that has loaded, a failed refresh is not shown. */
const StoreListState = ({storeName, errorTitle, children}) => {
  const {isLoaded, error, synchronize} = useStore(storeName, state => state);

  return (
    <ListState
      isLoading={!isLoaded}
      error={isLoaded ? null : error}
      errorTitle={errorTitle}
      onRetry={synchronize}>
      {children}
    </ListState>
  );
};

export default StoreListState;
