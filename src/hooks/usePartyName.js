import {useParty} from './useParty';

/** Returns the name of a colleague ({userId}), or the contact name or formatted form of a number ({e164}). */
export const usePartyName = party => useParty(party).name;
