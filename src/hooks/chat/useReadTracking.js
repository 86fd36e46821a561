import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices, useStores} from '../useRuntime';

/** Makes the thread the active one while it is on screen, and marks it read. */
export const useReadTracking = conversationId => {
  const stores = useStores();
  const {appState} = useServices();

  useFocusEffect(
    useCallback(() => {
      const {conversations, messages} = stores;
      const getLastMessage = state =>
        state.conversationsById[conversationId].lastMessage;
      // A cached thread lacks the newest messages until its catch-up succeeds.
      const isLastMessageLoaded = () =>
        messages.getState().threadsById[conversationId]?.cursor >=
        (getLastMessage(conversations.getState())?.sequenceNumber ?? 0);
      const markReadIfShown = () => {
        if (appState.isActive() && isLastMessageLoaded()) {
          conversations.getState().markRead(conversationId);
        }
      };

      conversations.getState().activateConversation(conversationId);
      markReadIfShown();
      const unsubscribers = [
        appState.subscribe(markReadIfShown),
        messages.subscribe(markReadIfShown),
        conversations.subscribe(
          (state, previous) =>
            getLastMessage(state) === getLastMessage(previous) ||
            markReadIfShown(),
        ),
      ];

      return () => {
        unsubscribers.forEach(unsubscribe => unsubscribe());
        conversations.getState().deactivateConversation(conversationId);
      };
    }, [conversationId, stores, appState]),
  );
};
