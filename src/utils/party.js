import {getContactName} from './contact/contactFields';
import {formatPhoneNumber} from './phoneNumber';

/**
 * Describes a colleague ({userId}) or an outside party ({e164}) as this user knows them.
 * fallbackName, such as the carrier's caller name, applies when they are not known.
 */
export const resolveParty = (
  {colleaguesById, contactsByNumber, region},
  {userId, e164, name: fallbackName},
) => {
  if (userId) {
    const colleague = colleaguesById[userId];
    return {
      name: colleague?.name ?? fallbackName ?? 'Colleague',
      avatarId: userId,
      isKnown: true,
      colleague,
    };
  }
  const contact = contactsByNumber.get(e164);
  const formattedNumber = formatPhoneNumber(e164, region);
  return {
    name: contact ? getContactName(contact) : fallbackName || formattedNumber,
    avatarId: contact?.id ?? e164 ?? '',
    isKnown: Boolean(contact),
    contact,
    phoneLabel: contact?.phones.find(phone => phone.e164 === e164).label,
    formattedNumber,
  };
};

/** resolveParty for code outside React. */
export const getParty = (stores, region, party) =>
  resolveParty(
    {
      colleaguesById: stores.colleagues.getState().colleaguesById,
      contactsByNumber: stores.contacts.getState().contactsByNumber,
      region,
    },
    party,
  );
