/**
 * Wraps `task(key)` so that runs for one key never overlap. Calls made during
 * a run are merged into one more run, which therefore starts after all of them.
 */
export const createCoalescedTask = task => {
  const runsByKey = new Map();

  const repeatWhileRequested = async (key, run) => {
    try {
      while (run.isRequested) {
        run.isRequested = false;
        await task(key);
      }
    } finally {
      runsByKey.delete(key);
    }
  };

  return key => {
    const run = runsByKey.get(key) ?? {};
    run.isRequested = true;
    runsByKey.set(key, run);
    run.promise ??= repeatWhileRequested(key, run);
    return run.promise;
  };
};
