import {getOwnership} from '../../utils/contact/contactFields';
import {sortContacts} from '../../utils/contact/directory';

const NAME_PRECEDENCE = {own: 0, received: 1, organization: 2};

const applyWrite = (contactsById, {type, contactId, fields}, userId) => {
  const contact = contactsById[contactId];
  if (type === 'delete') {
    delete contactsById[contactId];
  } else if (contact) {
    contactsById[contactId] = {...contact, ...fields, isPending: true};
  } else if (type === 'create') {
    const ownerUserId = fields.scope === 'shared' ? undefined : userId;
    contactsById[contactId] = {
      id: contactId,
      ownerUserId,
      sharedWithUserIds: [],
      ...fields,
      isPending: true,
    };
  }
};

/** Maps each number to the user's own contact, else one shared with them, else the organization's. */
const indexByNumber = (contacts, userId) => {
  const getPrecedence = contact =>
    NAME_PRECEDENCE[getOwnership(contact, userId)];
  const contactsByNumber = new Map();
  for (const contact of contacts) {
    for (const {e164} of contact.phones) {
      const current = contactsByNumber.get(e164);
      if (!current || getPrecedence(contact) < getPrecedence(current)) {
        contactsByNumber.set(e164, contact);
      }
    }
  }
  return contactsByNumber;
};

/** Returns the contacts as screens show them: the server's, with the queued writes applied. */
export const buildContactView = (serverContactsById, pendingWrites, userId) => {
  const contactsById = Object.fromEntries(serverContactsById);
  pendingWrites.forEach(write => applyWrite(contactsById, write, userId));
  const contacts = sortContacts(Object.values(contactsById));
  return {
    contacts,
    contactsById,
    contactsByNumber: indexByNumber(contacts, userId),
  };
};
