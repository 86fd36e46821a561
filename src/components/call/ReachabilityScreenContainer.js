import {useStore} from '../../hooks/useRuntime';
import OfflineBanner from '../OfflineBanner';
import SettingsScreenContainer from '../SettingsScreenContainer';

/** A settings screen that shows children once the reachability settings are known. */
const ReachabilityScreenContainer = ({title, children}) => {
  const {isLoaded, error, synchronize} = useStore(
    'reachability',
    state => state,
  );

  return (
    <SettingsScreenContainer
      title={title}
      isLoaded={isLoaded}
      error={error}
      onRetry={synchronize}>
      <OfflineBanner
        message="These settings can be changed once you reconnect."
        className="mt-2"
      />
      {children}
    </SettingsScreenContainer>
  );
};

export default ReachabilityScreenContainer;
