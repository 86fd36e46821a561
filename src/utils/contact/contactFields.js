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
