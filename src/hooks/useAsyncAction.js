import {useRef, useState} from 'react';
import {showErrorToast} from '../utils/showToast';

/**
 * Wraps an asynchronous action for a control. A call made while one is pending is ignored.
 * A failure is stored in error and passed to onError, which by default shows a toast with failureText.
 */
export const useAsyncAction = (
  action,
  {
    failureText,
    onError = failure => showErrorToast(failure, {failureText}),
  } = {},
) => {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  const isPendingRef = useRef(false);

  const runAction = async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
      onError?.(actionError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return {runAction, isPending, error};
};
