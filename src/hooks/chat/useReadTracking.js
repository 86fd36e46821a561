import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {useServices, useStore, useStores} from '../useRuntime';

/** Makes the thread the active one while it is on screen, and marks it read. */
export const useReadTracking = ({id, lastMessage}) => {
  const stores = useStores();
  const {appState} = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(
    appState.subscribe,
    appState.isActive,
  );
  const isLoaded = useStore('messages', state =>
    Boolean(state.threadsById[id]),
  );
  const lastSequenceNumber = lastMessage?.sequenceNumber;

  useEffect(() => {
    if (isFocused) {
      stores.conversations.getState().activateConversation(id);
      return () => {
        stores.conversations.getState().deactivateConversation(id);
        stores.recording.getState().interruptRecording();
        stores.playback.getState().stopPlayback();
      };
    }
  }, [id, isFocused, stores]);

  useEffect(() => {
    if (isFocused && isAppActive && isLoaded) {
      stores.conversations.getState().markRead(id);
    }
  }, [id, isFocused, isAppActive, isLoaded, lastSequenceNumber, stores]);
};
