import ColleagueProfile from '../../components/contact/ColleagueProfile';
import ContactProfile from '../../components/contact/ContactProfile';
import NumberProfile from '../../components/contact/NumberProfile';
import UnavailableScreen from '../../components/contact/UnavailableScreen';
import {useContact} from '../../hooks/contact/useContact';
import {useParty} from '../../hooks/useParty';

/** The profile of a contact (contactId), a colleague (userId) or a number (e164), which may have a contact. */
const ContactProfileScreen = ({route}) => {
  const {contactId, userId, e164} = route.params;
  const party = useParty({userId, e164});
  const {contact, ownership} = useContact(contactId ?? party.contact?.id);

  if (party.colleague) {
    return <ColleagueProfile colleague={party.colleague} />;
  }
  if (contact) {
    return <ContactProfile contact={contact} ownership={ownership} />;
  }
  return e164 ? <NumberProfile e164={e164} /> : <UnavailableScreen />;
};

export default ContactProfileScreen;
