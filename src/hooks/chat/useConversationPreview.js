import {useDeferredValue, useMemo} from 'react';
import {selectDraft} from '../../stores/chat/drafts/draftTable';
import {buildPreview} from '../../utils/chat/conversationPreview';
import {toPendingMessage} from '../../utils/chat/feedRows';
import {useStore} from '../useRuntime';
import {useViewer} from './useViewer';

/** The last failed entry of the conversation, or else its last entry. */
const selectEntry = conversationId => state => {
  const entries = Object.values(state.entries).filter(
    entry => entry.conversationId === conversationId,
  );
  return entries.findLast(({status}) => status === 'failed') ?? entries.at(-1);
};

const countAlbumImages = (thread, albumId) =>
  albumId
    ? thread?.messages.filter(message => message.albumId === albumId).length
    : 1;

/** The result is deferred, because Chats stays mounted below a composer. */
export const useConversationPreview = conversation => {
  const {id, lastMessage} = conversation;
  const viewer = useViewer();
  const draft = useStore('drafts', selectDraft(id));
  const entry = useStore('outbox', selectEntry(id));
  const imageCount = useStore('messages', state =>
    countAlbumImages(state.threadsById[id], lastMessage?.albumId),
  );

  const current = useMemo(() => {
    const source = entry
      ? {message: toPendingMessage(entry, viewer.userId)}
      : {message: lastMessage, imageCount};
    return {
      conversation,
      preview: buildPreview({conversation, draft, ...source}, viewer),
    };
  }, [conversation, draft, entry, lastMessage, imageCount, viewer]);
  const deferred = useDeferredValue(current);

  // A recycled row must not show the preview of its previous conversation.
  return (deferred.conversation.id === id ? deferred : current).preview;
};
