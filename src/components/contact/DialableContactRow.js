import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {getContactName, getDialString} from '../../utils/contact/contactFields';
import CallButton from './CallButton';
import ContactRow from './ContactRow';

/** A ContactRow that opens the profile, with a button that calls the first number. */
const DialableContactRow = ({contact, query}) => {
  const navigation = useNavigation();
  const [phone] = contact.phones;

  return (
    <ContactRow
      contact={contact}
      query={query}
      action={
        phone && (
          <CallButton
            name={getContactName(contact)}
            target={{number: getDialString(phone)}}
          />
        )
      }
      onPress={() =>
        navigation.navigate('ContactProfile', {contactId: contact.id})
      }
    />
  );
};

export default memo(DialableContactRow);
