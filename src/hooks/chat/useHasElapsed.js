import {useEffect, useState} from 'react';

/** Turns true `delayMs` after the component mounts. */
export const useHasElapsed = delayMs => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
};
