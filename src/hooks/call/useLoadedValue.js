import {useEffect, useState} from 'react';

/**
 * Calls load(key) for each key and returns {value, error, reload}. The previous value of
 * the same key stays while it is reloaded.
 */
export const useLoadedValue = (load, key) => {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load(key).then(
      value => isCurrent && setResult({key, value}),
      error => isCurrent && setResult({key, error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, key, attemptCount]);

  const reload = () => {
    setResult(previous => ({...previous, error: undefined}));
    setAttemptCount(count => count + 1);
  };

  return {...(result.key === key && result), reload};
};
