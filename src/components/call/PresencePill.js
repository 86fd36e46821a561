import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {selectHasCall} from '../../stores/call/callSelectors';
import Pill from '../Pill';

/** The user's own presence, as colleagues see it. */
const PresencePill = () => {
  const isOffline = useIsOffline();
  const hasCall = useStore('calls', selectHasCall);
  const isDoNotDisturb = useStore(
    'reachability',
    state => state.settings.doNotDisturb.isEnabled,
  );

  if (isOffline) {
    return <Pill dot="offline" label="Offline" />;
  }
  if (hasCall || isDoNotDisturb) {
    return (
      <Pill
        dot="busy"
        tone="danger"
        label={isDoNotDisturb ? 'Do not disturb' : 'On a call'}
      />
    );
  }
  return <Pill dot="available" tone="success" label="Available" />;
};

export default PresencePill;
