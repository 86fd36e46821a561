import {createAccountStores} from './account';
import {createCallStores} from './call';
import {createChatStores} from './chat';
import {createConnectionStore} from './connectionStore';
import {createContactStores} from './contact';
import {createNotificationStores} from './notification';

const STORE_FACTORIES = [
  createAccountStores,
  createContactStores,
  createChatStores,
  createCallStores,
  createNotificationStores,
];

/** Fills context.stores with every store of one user, and returns it. */
export const createUserStores = context => {
  context.stores.connection = createConnectionStore(context);
  STORE_FACTORIES.forEach(createStores =>
    Object.assign(context.stores, createStores(context)),
  );
  return context.stores;
};
