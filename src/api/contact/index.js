import {createBlockListApi} from './blockListApi';
import {createColleaguesApi} from './colleaguesApi';
import {createContactGroupsApi} from './contactGroupsApi';
import {createContactsApi} from './contactsApi';
import {createSearchApi} from './searchApi';

export const createContactApis = client => ({
  blockList: createBlockListApi(client),
  colleagues: createColleaguesApi(client),
  contactGroups: createContactGroupsApi(client),
  contacts: createContactsApi(client),
  search: createSearchApi(client),
});
