import {joinDetails} from '../joinDetails';
import {getFirstName} from '../names';

const MAX_LISTED_NAME_COUNT = 3;

const formatExtension = extension => extension && `Ext. ${extension}`;

/**
 * Describes a CallParty. The user's own name for it comes first, then the name that the
 * server or carrier sent, then its number.
 *
 * @param {Function} resolveParty looks {userId, e164} up in colleagues and contacts
 */
export const describeCallParty = (party, resolveParty) => {
  const {e164, extension} = party;
  const resolved = resolveParty(party);
  const personName = resolved.isKnown ? resolved.name : party.name;
  const address = e164 ? resolved.formattedNumber : formatExtension(extension);
  return {
    name: personName || address || resolved.name,
    group: resolved.contact?.company ?? resolved.colleague?.departmentName,
    address: personName ? address : undefined,
    isContact: Boolean(resolved.contact),
    avatar: {id: resolved.avatarId, name: personName ?? ''},
  };
};

/** 'Priya, Marco and Dana', or 'Priya, Marco and 3 others' */
export const formatPartyList = (parties, resolveParty) => {
  const names = parties.map(party =>
    getFirstName(describeCallParty(party, resolveParty).name),
  );
  const listedNames =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, 2), `${names.length - 2} others`]
      : names;
  return [listedNames.slice(0, -1).join(', '), listedNames.at(-1)]
    .filter(Boolean)
    .join(' and ');
};

const describeSubject = (call, resolveParty) => {
  if (call.purpose === 'greeting') {
    return {title: 'Voicemail greeting', avatar: {id: 'greeting', icon: 'mic'}};
  }
  if (call.isConference) {
    return {title: 'Conference', avatar: {id: 'conference', icon: 'people'}};
  }
  if (!call.remote) {
    return {title: 'New call', avatar: {}};
  }
  const {name, group, address, avatar} = describeCallParty(
    call.remote,
    resolveParty,
  );
  return {title: name, subtitle: joinDetails(group, address), avatar};
};

/** Returns the title, subtitle and avatar of a call, and the line that it came in on. */
export const describeCall = (call, resolveParty) => ({
  ...describeSubject(call, resolveParty),
  lineText: `For ${joinDetails(call.lineLabel, formatExtension(call.extension))}`,
});

/** Returns the title and avatar of a history row. */
export const describeRecord = (record, resolveParty) => {
  if (record.isConference && record.participants.length > 1) {
    return {
      title: formatPartyList(record.participants, resolveParty),
      avatar: {id: record.id, icon: 'people'},
    };
  }
  const {name, avatar} = describeCallParty(record.remote, resolveParty);
  return {title: name, avatar};
};

/** Returns whom calling a history row back reaches: nobody when the number was withheld. */
export const getCallBackTargets = record =>
  (record.isConference && record.participants.length > 0
    ? record.participants
    : [record.remote]
  )
    .filter(({userId, e164}) => userId || e164)
    .map(({userId, e164}) => (userId ? {userId} : {e164}));
