import uniqBy from 'lodash/uniqBy';
import {formatCount} from '../formatCount';
import {joinDetails} from '../joinDetails';
import {classifyNumber, formatPhoneNumber} from '../phoneNumber';
import {matchesQuery} from '../searchText';
import {getContactName} from './contactFields';
import {groupByDepartment} from './directory';
import {filterColleagues, filterContacts} from './directorySearch';

/**
 * An option is {key, name, avatarId, parties} plus one of colleague, contact or detail.
 * A party is {userId}, {e164} or {contactId}.
 */
export const getPartyKey = ({userId, e164, contactId}) =>
  userId ?? e164 ?? contactId;

const createColleagueOption = colleague => ({
  key: colleague.id,
  name: colleague.name,
  avatarId: colleague.id,
  colleague,
  parties: [{userId: colleague.id}],
});

const createContactOption = (contact, phone, party) => ({
  key: `${contact.id}:${getPartyKey(party)}`,
  name: getContactName(contact),
  avatarId: contact.id,
  contact,
  phone,
  parties: [party],
});

/** Returns one option per number. When query names some of a contact's numbers, only those. */
export const listNumberOptions = (
  contacts,
  query,
  maxContactCount = Infinity,
) => {
  const digits = query.replace(/\D/g, '');
  return filterContacts(contacts, query)
    .filter(({phones}) => phones.length > 0)
    .slice(0, maxContactCount)
    .flatMap(contact => {
      const phones = uniqBy(contact.phones, 'e164');
      const matchingPhones = phones.filter(({e164}) => e164.includes(digits));
      return (matchingPhones.length > 0 ? matchingPhones : phones).map(phone =>
        createContactOption(contact, phone, {e164: phone.e164}),
      );
    });
};

/** Returns the number at which each contact of group is texted: the mobile, or else the first. */
export const listGroupNumbers = (group, contactsById) => {
  const numbers = group.contactIds.flatMap(contactId => {
    const phones = contactsById[contactId]?.phones ?? [];
    return (
      (phones.find(({label}) => label === 'Mobile') ?? phones[0])?.e164 ?? []
    );
  });
  return [...new Set(numbers)];
};

const createGroupOption = (group, contactsById) => {
  const numbers = listGroupNumbers(group, contactsById);
  return {
    key: group.id,
    name: group.name,
    avatarId: group.id,
    icon: 'people',
    detail: formatCount(numbers.length, 'number'),
    parties: numbers.map(e164 => ({e164})),
  };
};

const listTypedOptions = (query, region, kinds) => {
  const {kind, number} = classifyNumber(query, region);
  if (!kinds.includes(kind)) {
    return [];
  }
  const name = formatPhoneNumber(number, region);
  return [
    {
      key: `typed:${number}`,
      name,
      avatarId: number,
      detail: 'Use this number',
      parties: [{e164: number}],
    },
  ];
};

// In display order. Each returns the sections of one source.
const SECTION_BUILDERS = {
  numbers: ({region}, query) => [
    {items: listTypedOptions(query, region, ['external'])},
  ],
  // A short code has the same form as an extension.
  shortCodes: ({region}, query) => [
    {items: listTypedOptions(query, region, ['extension'])},
  ],
  groups: ({groups, contactsById}, query) => [
    {
      title: 'Groups',
      items: groups
        .filter(({name}) => matchesQuery(name, query))
        .map(group => createGroupOption(group, contactsById)),
    },
  ],
  colleagues: ({colleagues}, query) =>
    groupByDepartment(filterColleagues(colleagues, query)).map(
      ({title, items}) => ({title, items: items.map(createColleagueOption)}),
    ),
  contacts: ({contacts}, query) => [
    {title: 'Contacts', items: listNumberOptions(contacts, query)},
  ],
  wholeContacts: ({contacts}, query) => [
    {
      title: 'Contacts',
      items: filterContacts(contacts, query).map(contact =>
        createContactOption(contact, undefined, {contactId: contact.id}),
      ),
    },
  ],
};

/** Returns the picker's [{title, items}] for sources, without the options that excludedKeys covers. */
export const buildPickerSections = (
  directory,
  {sources, query, excludedKeys},
) => {
  const isAvailable = party => !excludedKeys.includes(getPartyKey(party));
  const colleagues = directory.colleagues.filter(
    ({id}) => !excludedKeys.includes(id),
  );
  return Object.entries(SECTION_BUILDERS)
    .filter(([source]) => sources.includes(source))
    .flatMap(([, buildSections]) =>
      buildSections({...directory, colleagues}, query),
    )
    .map(({title, items}) => ({
      title,
      items: items.filter(({parties}) => parties.some(isAvailable)),
    }));
};

/** The secondary line of a contact option. Numbers are formatted only for rows on screen. */
export const describeContactOption = ({contact, phone}, region) =>
  phone
    ? joinDetails(phone.label, formatPhoneNumber(phone.e164, region))
    : joinDetails(
        contact.company,
        contact.phones[0] && formatPhoneNumber(contact.phones[0].e164, region),
      );
