import groupBy from 'lodash/groupBy';
import range from 'lodash/range';
import {createCoalescedTask} from '../createCoalescedTask';

const CURSOR_KEY = 'contacts:cursor';
// The contacts are spread over several keys, so that a change rewrites only some of them.
const BUCKET_COUNT = 32;

const getBucket = contactId =>
  parseInt(contactId.slice(0, 2), 16) % BUCKET_COUNT;
const getBucketKey = bucket => `contacts:${bucket}`;

/** Creates this device's copy of the contacts as the server has them. */
export const createContactReplica = cache => {
  const contactsById = new Map();
  const changedBuckets = new Set();
  let throughRevision = 0;

  const removeContact = contactId => {
    contactsById.delete(contactId);
    changedBuckets.add(getBucket(contactId));
  };

  /** Ignores a response that later changes have overtaken. */
  const putContact = contact => {
    if (
      contact.revision >
      Math.max(throughRevision, contactsById.get(contact.id)?.revision ?? 0)
    ) {
      contactsById.set(contact.id, contact);
      changedBuckets.add(getBucket(contact.id));
    }
  };

  const writeChangedBuckets = async () => {
    const buckets = [...changedBuckets];
    changedBuckets.clear();
    const contactsByBucket = groupBy([...contactsById.values()], ({id}) =>
      getBucket(id),
    );
    try {
      await Promise.all(
        buckets.map(bucket =>
          cache.writeItem(getBucketKey(bucket), contactsByBucket[bucket] ?? []),
        ),
      );
    } catch (error) {
      buckets.forEach(bucket => changedBuckets.add(bucket));
      throw error;
    }
  };

  /** Writes the cursor last, so an interrupted or failed write only repeats some changes. */
  const writeCache = createCoalescedTask(async () => {
    const cursor = throughRevision;
    if (changedBuckets.size > 0) {
      await writeChangedBuckets();
    }
    await cache.writeItem(CURSOR_KEY, cursor);
  });

  return {
    contactsById,
    putContact,
    removeContact,
    writeCache,
    getRevision: () => throughRevision,

    applyChanges: changes => {
      changes.contacts.forEach(putContact);
      changes.removedIds.forEach(removeContact);
      throughRevision = changes.throughRevision;
    },

    /** Resolves to false when nothing is cached. */
    readCache: async () => {
      const cursor = await cache.readItem(CURSOR_KEY);
      if (cursor === null) {
        return false;
      }
      const buckets = await Promise.all(
        range(BUCKET_COUNT).map(bucket => cache.readItem(getBucketKey(bucket))),
      );
      buckets
        .flatMap(contacts => contacts ?? [])
        .forEach(contact => contactsById.set(contact.id, contact));
      throughRevision = cursor;
      return true;
    },
  };
};
