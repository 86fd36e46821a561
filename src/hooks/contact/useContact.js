import {getOwnership} from '../../utils/contact/contactFields';
import {useSession, useStore} from '../useRuntime';

/** Returns {contact, ownership}; both are undefined when the user cannot see contactId. */
export const useContact = contactId => {
  const contact = useStore('contacts', state => state.contactsById[contactId]);
  const userId = useSession(state => state.user?.id);
  return {contact, ownership: contact && getOwnership(contact, userId)};
};
