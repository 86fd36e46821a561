import {useStore} from '../../hooks/useRuntime';
import ListState from '../ListState';
import OfflineBanner from '../OfflineBanner';
import ScreenContainer from '../ScreenContainer';

/** A settings screen that shows children once the reachability settings are known. */
const ReachabilityScreenContainer = ({title, children}) => {
  const {isLoaded, error, synchronize} = useStore(
    'reachability',
    state => state,
  );

  return (
    <ScreenContainer title={title} isGrouped isScrollable={isLoaded}>
      <ListState
        isLoading={!isLoaded}
        error={isLoaded ? null : error}
        errorTitle="Couldn’t load your settings"
        onRetry={synchronize}>
        <OfflineBanner
          message="These settings can be changed once you reconnect."
          className="mt-2"
        />
        {children}
      </ListState>
    </ScreenContainer>
  );
};

export default ReachabilityScreenContainer;
