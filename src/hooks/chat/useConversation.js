import omit from 'lodash/omit';
import {useShallow} from 'zustand/react/shallow';
import {isActiveMember} from '../../stores/chat/conversationSelectors';
import {useStore} from '../useRuntime';

const PER_MESSAGE_FIELDS = [
  'lastMessage',
  'lastMessageAt',
  'revision',
  'membership',
];

export const useConversation = conversationId =>
  useStore('conversations', state => state.conversationsById[conversationId]);

const toDetails = conversation => ({
  ...omit(conversation, PER_MESSAGE_FIELDS),
  isActive: isActiveMember(conversation),
  canRejoin: conversation.membership.canRejoin,
});

/** The fields that a new message does not change, so that it renders no header or composer. */
export const useConversationDetails = conversationId =>
  useStore(
    'conversations',
    useShallow(
      ({conversationsById}) =>
        conversationsById[conversationId] &&
        toDetails(conversationsById[conversationId]),
    ),
  );
