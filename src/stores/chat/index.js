import {createChatListsStore} from './chatListsStore';
import {createConversationsStore} from './conversations/conversationsStore';
import {createDownloadsStore} from './downloadsStore';
import {createDraftsStore} from './drafts/draftsStore';
import {createMessagesStore} from './messages/messagesStore';
import {createOutboxStore} from './outbox/outboxStore';
import {createPlaybackStore} from './playbackStore';
import {createRecordingStore} from './recordingStore';
import {createTypingStore} from './typingStore';

export const createChatStores = context => ({
  chatLists: createChatListsStore(context),
  conversations: createConversationsStore(context),
  downloads: createDownloadsStore(context),
  drafts: createDraftsStore(context),
  messages: createMessagesStore(context),
  outbox: createOutboxStore(context),
  playback: createPlaybackStore(context),
  recording: createRecordingStore(context),
  typing: createTypingStore(context),
});
