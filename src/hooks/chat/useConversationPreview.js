import {selectDraft} from '../../stores/chat/drafts/draftTable';
import {describeContent, describePreview} from '../../utils/chat/describeChat';
import {toPendingMessage} from '../../utils/chat/feedRows';
import {useStore} from '../useRuntime';
import {useViewer} from './useViewer';

const countAlbumImages = (thread, albumId) =>
  albumId
    ? thread?.messages.filter(message => message.albumId === albumId).length
    : 1;

/**
 * The second line of a row in Chats: the draft, else the last queued message,
 * else the last stored one. `alert` is 'Draft' or 'Not sent' when one applies.
 */
export const useConversationPreview = conversation => {
  const {id, lastMessage} = conversation;
  const viewer = useViewer();
  const draft = useStore('drafts', selectDraft(id));
  const entry = useStore('outbox', state =>
    Object.values(state.entries).findLast(other => other.conversationId === id),
  );
  const imageCount = useStore('messages', state =>
    countAlbumImages(state.threadsById[id], lastMessage?.albumId),
  );

  if (draft.recording) {
    return {alert: 'Draft', text: 'Voice message'};
  }
  if (draft.text.trim()) {
    return {
      alert: 'Draft',
      text: describeContent({body: draft.text}),
      isComment: draft.isComment,
    };
  }
  const message = entry ? toPendingMessage(entry, viewer.userId) : lastMessage;
  const isComment = message?.kind === 'comment';
  return entry?.status === 'failed'
    ? {alert: 'Not sent', text: describeContent(message), isComment}
    : {
        text: describePreview(
          conversation,
          message,
          viewer,
          entry ? 1 : imageCount,
        ),
        isComment,
      };
};
