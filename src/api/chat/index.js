import {createChannelApi} from './channelApi';
import {createConversationApi} from './conversationApi';
import {createFileApi} from './fileApi';
import {createMessageApi} from './messageApi';

export const createChatApis = client => ({
  channels: createChannelApi(client),
  conversations: createConversationApi(client),
  files: createFileApi(client),
  messages: createMessageApi(client),
});
