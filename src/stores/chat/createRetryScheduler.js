import {createTimers} from './createTimers';

export const RETRY_DELAY_MS = 10000;

/**
 * Returns `scheduleRetry(key, error, retry)`, for a request that fails while the
 * socket stays open. Otherwise the next connection synchronizes every store.
 */
export const createRetryScheduler = ({stores, onDispose}) => {
  const {startTimer} = createTimers(onDispose);

  return (key, error, retry) => {
    if (error.isRetryable && stores.connection.getState().status === 'online') {
      startTimer(key, RETRY_DELAY_MS, retry);
    }
  };
};
