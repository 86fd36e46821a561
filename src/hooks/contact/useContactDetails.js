import {
  formatContactPhone,
  getDialString,
} from '../../utils/contact/contactFields';
import {joinDetails} from '../../utils/joinDetails';
import {useRegion} from '../useRegion';
import {useStore} from '../useRuntime';
import {useStartCall} from '../useStartCall';
import {useWriteEmail} from './useWriteEmail';

/** Returns the props of a DetailRow for each number and address of contact, its groups and its notes. */
export const useContactDetails = contact => {
  const region = useRegion();
  const startCall = useStartCall();
  const writeEmail = useWriteEmail();
  const entriesByNumber = useStore('blockList', state => state.entriesByNumber);
  const groupNames = useStore('contactGroups', state =>
    state.groups
      .filter(({contactIds}) => contactIds.includes(contact.id))
      .map(({name}) => name)
      .join(', '),
  );

  return [
    ...contact.phones.map(phone => ({
      icon: 'call-outline',
      value: formatContactPhone(phone, region),
      caption: joinDetails(
        phone.label,
        entriesByNumber[phone.e164] && 'Blocked',
      ),
      onPress: () => startCall({number: getDialString(phone)}),
    })),
    ...contact.emails.map(email => ({
      icon: 'mail-outline',
      value: email,
      caption: 'Email',
      onPress: () => writeEmail(email),
    })),
    {icon: 'people-outline', value: groupNames, caption: 'Groups'},
    {icon: 'reader-outline', value: contact.notes, caption: 'Notes'},
  ].filter(({value}) => value !== '');
};
