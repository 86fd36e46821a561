import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import {createStore} from 'zustand/vanilla';
import {ApiError} from '../../api/ApiError';
import {FIELD_NAMES, getContactName} from '../../utils/contact/contactFields';
import {createId} from '../../utils/createId';
import {createCoalescedTask} from '../createCoalescedTask';
import {createContactReplica} from './contactReplica';
import {buildContactView} from './contactView';
import {createContactWriteQueue} from './contactWriteQueue';

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/**
 * Every contact that the user can see. Creating, editing and deleting apply at once and are sent
 * when possible; the other actions need a connection, and reject with ApiError.
 */
export const createContactsStore = context =>
  createStore((set, get) => {
    const {api, socket, services, cache, userId, onDispose} = context;
    const replica = createContactReplica(cache);
    const queue = createContactWriteQueue(context, replica, () =>
      set(buildState()),
    );

    const buildState = () => ({
      ...buildContactView(
        replica.contactsById,
        queue.getState().pendingWrites,
        userId,
      ),
      ...queue.getState(),
    });

    const fetchChanges = async () => {
      let changes;
      do {
        changes = await api.contacts.listChanges(replica.getRevision());
        replica.applyChanges(changes);
      } while (changes.hasMore);
    };

    const loadChanges = createCoalescedTask(async () => {
      const initialRevision = replica.getRevision();
      set({error: null});
      try {
        await fetchChanges();
        await replica.writeCache();
        set({
          ...(replica.getRevision() !== initialRevision && buildState()),
          isLoaded: true,
        });
      } catch (error) {
        set({...buildState(), error});
      }
    });

    const submitWrite = async write => {
      await queue.enqueueWrite(write);
      queue.sendWrites().catch(services.errorReporter.reportError);
    };

    // The contact may have been created on this device and still be queued.
    const requestAfterWrites = async sendRequest => {
      await queue.sendWrites();
      return sendRequest();
    };

    const storeResponse = contact => {
      replica.putContact(contact);
      set(buildState());
    };

    onDispose(socket.subscribe('contacts:changed', () => loadChanges()));

    return {
      ...buildState(),
      isLoaded: false,
      error: null,

      hydrate: async () => {
        const [isLoaded] = await Promise.all([
          replica.readCache(),
          queue.readCache(),
        ]);
        set({...buildState(), isLoaded});
      },
      synchronize: () => Promise.all([queue.sendWrites(), loadChanges()]),
      sendPendingWrites: () => queue.sendWrites(),
      discardRejectedWrite: queue.discardRejection,

      /** Resolves to the new contact's id. scope is 'personal' or 'shared'. */
      createContact: async (fields, scope = 'personal') => {
        const contactId = createId();
        await submitWrite({
          type: 'create',
          contactId,
          fields: {...fields, scope},
          draft: fields,
        });
        return contactId;
      },

      /** changes holds only the fields that the user changed in original, so other edits are kept. */
      updateContact: async (original, changes) => {
        if (!isEmpty(changes)) {
          const draft = {...pick(original, FIELD_NAMES), ...changes};
          await submitWrite({
            type: 'update',
            contactId: original.id,
            fields: changes,
            draft,
          });
        }
      },

      deleteContact: contactId => submitWrite({type: 'delete', contactId}),

      setShares: async (contactId, userIds) =>
        storeResponse(
          await requestAfterWrites(() =>
            api.contacts.setShares(contactId, userIds),
          ),
        ),

      publishContact: async contactId =>
        storeResponse(
          await requestAfterWrites(() =>
            api.contacts.publishContact(contactId),
          ),
        ),

      shareVCard: async contactId => {
        const name = `${getContactName(get().contactsById[contactId])}.vcf`;
        const {content} = await requestAfterWrites(() =>
          api.contacts.exportContact(contactId),
        );
        await services.share.shareTextFile({
          name,
          mimeType: 'text/vcard',
          content,
        });
      },

      /** Imports a file of the system picker, and resolves to the server's summary. */
      importFile: async file => {
        if (file.sizeBytes > MAX_IMPORT_BYTES) {
          throw new ApiError({
            code: 'import_too_large',
            message: `file of ${file.sizeBytes} bytes exceeds ${MAX_IMPORT_BYTES}`,
          });
        }
        const filePart = await services.fileSystem.createUploadPart(file);
        const result = await requestAfterWrites(() =>
          api.contacts.importContacts(filePart),
        );
        await loadChanges();
        return result;
      },
    };
  });
