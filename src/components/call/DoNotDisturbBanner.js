import {useDoNotDisturb} from '../../hooks/call/useDoNotDisturb';
import {useIsOffline} from '../../hooks/useRuntime';
import {formatDoNotDisturbEnd} from '../../utils/call/doNotDisturb';
import Banner from '../Banner';

/** Explains why the phone does not ring. Offline, the offline banner is shown instead. */
const DoNotDisturbBanner = () => {
  const {isEnabled, until, saveDoNotDisturb} = useDoNotDisturb();
  const isOffline = useIsOffline();

  if (!isEnabled || isOffline) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="moon-outline"
      title="Do not disturb is on"
      message={formatDoNotDisturbEnd(until)}
      action={{
        label: 'Turn off',
        onPress: () => saveDoNotDisturb({isEnabled: false}),
      }}
      className="mx-4 mt-1"
    />
  );
};

export default DoNotDisturbBanner;
