import {createAccountApis} from './account';
import {createCallApis} from './call';
import {createChatApis} from './chat';
import {createContactApis} from './contact';
import {createNotificationApis} from './notification';

export const createApi = client => ({
  ...createAccountApis(client),
  ...createCallApis(client),
  ...createChatApis(client),
  ...createContactApis(client),
  ...createNotificationApis(client),
});
