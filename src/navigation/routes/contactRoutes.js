import ContactsScreen from '../../screens/contact/ContactsScreen';

export const contactsTab = {
  name: 'Contacts',
  icon: 'people',
  component: ContactsScreen,
};

export const contactRoutes = [];
