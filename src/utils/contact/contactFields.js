import {formatPhoneNumber} from '../phoneNumber';

export const EMPTY_FIELDS = {
  firstName: '',
  lastName: '',
  company: '',
  phones: [],
  emails: [],
  notes: '',
};

export const FIELD_NAMES = Object.keys(EMPTY_FIELDS);

export const getContactName = ({firstName, lastName}) =>
  `${firstName} ${lastName}`.trim();

export const listNumbers = contact => [
  ...new Set(contact.phones.map(({e164}) => e164)),
];

/** '(202) 555-0143,204' */
export const formatContactPhone = ({e164, postDialDigits = ''}, region) =>
  formatPhoneNumber(e164, region) + postDialDigits;

/** Returns 'own', 'received' (from a colleague, read-only) or 'organization'. */
export const getOwnership = (contact, userId) => {
  if (contact.scope === 'shared') {
    return 'organization';
  }
  return contact.ownerUserId === userId ? 'own' : 'received';
};

export const getDialString = ({e164, postDialDigits = ''}) =>
  e164 + postDialDigits;

/** Returns the members of group that the user can still see, in the order of contacts. */
export const listGroupContacts = (group, contacts) => {
  const memberIds = new Set(group.contactIds);
  return contacts.filter(({id}) => memberIds.has(id));
};

/** Says who can see contact. getName maps a user id to a name. */
export const describeSharing = (
  {ownerUserId, sharedWithUserIds},
  ownership,
  getName,
) => {
  if (ownership !== 'own') {
    return ownership === 'received'
      ? `From ${getName(ownerUserId)}`
      : 'Shared with everyone';
  }
  if (sharedWithUserIds.length > 1) {
    return `Shared with ${sharedWithUserIds.length} colleagues`;
  }
  return sharedWithUserIds.length === 1
    ? `Shared with ${getName(sharedWithUserIds[0])}`
    : 'Only you';
};
