import {useStore} from '../useRuntime';

export const useConversation = conversationId =>
  useStore('conversations', state => state.conversationsById[conversationId]);
