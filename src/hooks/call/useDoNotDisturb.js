import {useAsyncAction} from '../useAsyncAction';
import {useStore, useStores} from '../useRuntime';

/** Returns {isEnabled, until, saveDoNotDisturb}. A failed save shows a toast. */
export const useDoNotDisturb = () => {
  const {updateSettings} = useStores().reachability.getState();
  const doNotDisturb = useStore(
    'reachability',
    state => state.settings.doNotDisturb,
  );
  const {runAction} = useAsyncAction(
    value => updateSettings({doNotDisturb: value}),
    {failureText: 'Couldn’t change Do not disturb.'},
  );

  return {...doNotDisturb, saveDoNotDisturb: runAction};
};
