/** Keyed timeouts that are all cleared when the user's stores are disposed. */
export const createTimers = onDispose => {
  const timersByKey = new Map();
  let isDisposed = false;

  const clearTimer = key => {
    clearTimeout(timersByKey.get(key));
    timersByKey.delete(key);
  };

  /** Replaces the timer that is running for `key`, if any. */
  const startTimer = (key, delayMs, callback) => {
    if (isDisposed) {
      return;
    }
    clearTimer(key);
    const handleTimeout = () => {
      timersByKey.delete(key);
      callback();
    };
    timersByKey.set(key, setTimeout(handleTimeout, delayMs));
  };

  onDispose(() => {
    isDisposed = true;
    timersByKey.forEach(timer => clearTimeout(timer));
  });

  return {startTimer, clearTimer, hasTimer: key => timersByKey.has(key)};
};
