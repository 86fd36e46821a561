import {useIsOffline} from '../hooks/useRuntime';
import Banner from './Banner';

const OfflineBanner = ({
  message = 'Calls are unavailable until you reconnect.',
  className,
}) =>
  useIsOffline() && (
    <Banner
      icon="cloud-offline-outline"
      title="You’re offline"
      message={message}
      className={className}
    />
  );

export default OfflineBanner;
