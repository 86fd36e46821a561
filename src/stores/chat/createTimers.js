/** Keyed timeouts that are all cleared when the user's stores are disposed. */
export const createTimers = onDispose => {
  const timersByKey = new Map();

  const clearTimer = key => {
    clearTimeout(timersByKey.get(key));
    timersByKey.delete(key);
  };

  /** Replaces the timer that is running for `key`, if any. */
  const startTimer = (key, delayMs, callback) => {
    clearTimer(key);
    const handleTimeout = () => {
      timersByKey.delete(key);
      callback();
    };
    timersByKey.set(key, setTimeout(handleTimeout, delayMs));
  };

  onDispose(() => timersByKey.forEach(timer => clearTimeout(timer)));

  return {startTimer, clearTimer, hasTimer: key => timersByKey.has(key)};
};
