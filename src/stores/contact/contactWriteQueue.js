import {createCoalescedTask} from '../createCoalescedTask';

// The prefix keeps unsent writes across a forced sign-out.
const CACHE_KEY = 'outbox:contacts';
const SESSION_REJECTED_STATUSES = [401, 402];

export const RETRY_DELAY_MS = 10000;

const isRejection = error =>
  error.status > 0 &&
  !error.isRetryable &&
  !SESSION_REJECTED_STATUSES.includes(error.status);

/**
 * Creates the persisted queue of contact writes, which are sent one at a time and in order.
 * A write is {type: 'create'|'update'|'delete', contactId, fields, draft}. draft holds all the fields
 * as the user last saw them, so that a write that the server rejects can be restored.
 */
export const createContactWriteQueue = (
  {api, cache, onDispose},
  replica,
  onChange,
) => {
  let state = {pendingWrites: [], rejectedWrites: []};
  let retryTimer;

  const updateState = async changes => {
    state = {...state, ...changes};
    onChange();
    await cache.writeItem(CACHE_KEY, state);
  };

  const sendWrite = async ({type, contactId, fields}) => {
    if (type === 'create') {
      replica.putContact(
        await api.contacts.createContact({id: contactId, ...fields}),
      );
    } else if (type === 'update') {
      replica.putContact(await api.contacts.updateContact(contactId, fields));
    } else {
      await api.contacts.deleteContact(contactId);
      replica.removeContact(contactId);
    }
  };

  const listOtherRejections = contactId =>
    state.rejectedWrites.filter(write => write.contactId !== contactId);

  const recordRejection = ({contactId, draft}, {code}) => {
    if (code === 'contact_not_found') {
      replica.removeContact(contactId);
    }
    if (draft) {
      state = {
        ...state,
        rejectedWrites: [
          ...listOtherRejections(contactId),
          {contactId, draft, error: {code}},
        ],
      };
    }
  };

  const sendWrites = createCoalescedTask(async () => {
    clearTimeout(retryTimer);
    while (state.pendingWrites.length > 0) {
      const [write] = state.pendingWrites;
      try {
        await sendWrite(write);
      } catch (error) {
        if (!isRejection(error)) {
          retryTimer = error.isRetryable
            ? setTimeout(() => sendWrites(), RETRY_DELAY_MS)
            : undefined;
          return;
        }
        recordRejection(write, error);
      }
      await replica.writeCache();
      await updateState({pendingWrites: state.pendingWrites.slice(1)});
    }
  });

  onDispose(() => clearTimeout(retryTimer));

  return {
    getState: () => state,
    sendWrites,
    readCache: async () => {
      state = (await cache.readItem(CACHE_KEY)) ?? state;
    },
    /** Resolves once write is stored on the device. */
    enqueueWrite: write =>
      updateState({pendingWrites: [...state.pendingWrites, write]}),
    discardRejection: contactId =>
      updateState({rejectedWrites: listOtherRejections(contactId)}),
  };
};
