import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useServices, useStore} from '../useRuntime';

/** Clears the missed-call badge while the user is looking at the screen that calls this hook. */
export const useClearMissedCalls = () => {
  const {appState} = useServices();
  const isAppActive = useSyncExternalStore(
    appState.subscribe,
    appState.isActive,
  );
  const isFocused = useIsFocused();
  const isOnline = useStore('connection', state => state.status === 'online');
  const missedCount = useStore('callHistory', state => state.missedCount);
  const markMissedCallsSeen = useStore(
    'callHistory',
    state => state.markMissedCallsSeen,
  );

  useEffect(() => {
    if (isAppActive && isFocused && isOnline && missedCount > 0) {
      markMissedCallsSeen();
    }
  }, [isAppActive, isFocused, isOnline, missedCount, markMissedCallsSeen]);
};
