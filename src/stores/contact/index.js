import {createBlockListStore} from './blockListStore';
import {createColleaguesStore} from './colleaguesStore';
import {createContactGroupsStore} from './contactGroupsStore';
import {createContactsStore} from './contactsStore';
import {createSearchStore} from './searchStore';

export const createContactStores = context => ({
  blockList: createBlockListStore(context),
  colleagues: createColleaguesStore(context),
  contactGroups: createContactGroupsStore(context),
  contacts: createContactsStore(context),
  search: createSearchStore(context),
});
