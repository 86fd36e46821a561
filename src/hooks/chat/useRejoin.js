import {useAsyncAction} from '../useAsyncAction';
import {useStores} from '../useRuntime';

export const useRejoin = conversationId => {
  const {conversations} = useStores();
  const {runAction, isPending} = useAsyncAction(
    () => conversations.getState().joinConversation(conversationId),
    {failureText: 'Couldn’t rejoin the chat.'},
  );
  return {rejoinConversation: runAction, isPending};
};
