import {createTimers} from './createTimers';

export const CACHE_WRITE_DELAY_MS = 250;

/** Returns `scheduleWrite(key, getValue)`, which writes a burst of changes once. */
export const createThrottledWriter = ({cache, services, onDispose}) => {
  const {startTimer, hasTimer} = createTimers(onDispose);

  return (key, getValue) => {
    if (!hasTimer(key)) {
      startTimer(key, CACHE_WRITE_DELAY_MS, () =>
        cache
          .writeItem(key, getValue())
          .catch(services.errorReporter.reportError),
      );
    }
  };
};
