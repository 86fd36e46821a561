import {useEffect} from 'react';
import {prepareSearchKeys} from '../../utils/contact/directorySearch';
import {useStore} from '../useRuntime';

// The keys of a shorter list are built within the frame of the first keystroke.
const MIN_PREPARED_CONTACT_COUNT = 200;

/** Calls callback for each of items while the app is idle. Returns a function that cancels the rest. */
const forEachWhileIdle = (items, callback) => {
  let index = 0;
  let handle;
  const runBatch = deadline => {
    while (index < items.length && deadline.timeRemaining() > 0) {
      callback(items[index]);
      index += 1;
    }
    if (index < items.length) {
      handle = requestIdleCallback(runBatch);
    }
  };
  handle = requestIdleCallback(runBatch);
  return () => cancelIdleCallback(handle);
};

/** Returns every contact, and builds their search keys ahead of the first query. */
export const useSearchableContacts = () => {
  const contacts = useStore('contacts', state => state.contacts);

  useEffect(() => {
    if (contacts.length >= MIN_PREPARED_CONTACT_COUNT) {
      return forEachWhileIdle(contacts, prepareSearchKeys);
    }
  }, [contacts]);

  return contacts;
};
