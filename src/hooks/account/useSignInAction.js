import {hideToast, showErrorToast} from '../../utils/showToast';
import {useAsyncAction} from '../useAsyncAction';

const isTransient = error => error.isRetryable && error.code !== 'rate_limited';

/**
 * useAsyncAction for a request made while signed out. A network or server failure shows a
 * toast with Retry. Any other failure is returned as refusal, for the screen to display.
 */
export const useSignInAction = action => {
  const {runAction, isPending, error} = useAsyncAction(
    async (...args) => {
      // The previous attempt's Retry must not outlive this one.
      hideToast();
      try {
        await action(...args);
      } catch (actionError) {
        if (!isTransient(actionError)) {
          throw actionError;
        }
        showErrorToast(actionError, {onRetry: () => runAction(...args)});
      }
    },
    {onError: null},
  );

  return {runAction, isPending, refusal: error};
};
