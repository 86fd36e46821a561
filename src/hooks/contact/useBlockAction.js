import {showToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';
import {useOnlineAction} from '../useOnlineAction';
import {useStore} from '../useRuntime';

/** Returns whether all of numbers are blocked, and the sheet action that unblocks them or calls onBlock. */
export const useBlockAction = ({name, numbers, onBlock}) => {
  const requireOnline = useOnlineAction();
  const unblockNumbers = useStore('blockList', state => state.unblockNumbers);
  const isBlocked = useStore(
    'blockList',
    state =>
      numbers.length > 0 && numbers.every(e164 => state.entriesByNumber[e164]),
  );
  const {runAction: unblock} = useAsyncAction(
    async () => {
      await unblockNumbers(numbers);
      showToast(`${name} is unblocked`, {tone: 'success'});
    },
    {failureText: 'Couldn’t unblock them.'},
  );

  const action = isBlocked
    ? {icon: 'checkmark-circle-outline', label: 'Unblock', onPress: unblock}
    : {
        icon: 'ban-outline',
        label: 'Block',
        isDestructive: true,
        onPress: onBlock,
      };
  return {isBlocked, blockAction: numbers.length > 0 && requireOnline(action)};
};
