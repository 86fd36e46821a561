import BlockListScreen from '../../screens/contact/BlockListScreen';
import BlockNumberScreen from '../../screens/contact/BlockNumberScreen';
import ContactEditorScreen from '../../screens/contact/ContactEditorScreen';
import ContactGroupEditorScreen from '../../screens/contact/ContactGroupEditorScreen';
import ContactGroupScreen from '../../screens/contact/ContactGroupScreen';
import ContactImportScreen from '../../screens/contact/ContactImportScreen';
import ContactProfileScreen from '../../screens/contact/ContactProfileScreen';
import ContactSharingScreen from '../../screens/contact/ContactSharingScreen';
import ContactsScreen from '../../screens/contact/ContactsScreen';
import SearchScreen from '../../screens/contact/SearchScreen';

export const contactsTab = {
  name: 'Contacts',
  icon: 'people',
  component: ContactsScreen,
};

export const contactRoutes = [
  {name: 'BlockList', component: BlockListScreen},
  {name: 'BlockNumber', component: BlockNumberScreen},
  {name: 'ContactEditor', component: ContactEditorScreen},
  {name: 'ContactGroupEditor', component: ContactGroupEditorScreen},
  {name: 'ContactGroup', component: ContactGroupScreen},
  {name: 'ContactImport', component: ContactImportScreen},
  {name: 'ContactProfile', component: ContactProfileScreen},
  {name: 'ContactSharing', component: ContactSharingScreen},
  {name: 'Search', component: SearchScreen},
];
