import {useEffect, useReducer} from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the whole seconds since startMs, and renders again each second. */
export const useElapsedSeconds = startMs => {
  const [, forceRender] = useReducer(tickCount => tickCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startMs]);

  return Math.max(0, Math.floor((Date.now() - startMs) / 1000));
};
