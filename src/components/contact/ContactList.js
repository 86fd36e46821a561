import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {useSearchableContacts} from '../../hooks/contact/useSearchableContacts';
import {useSession} from '../../hooks/useRuntime';
import {getOwnership} from '../../utils/contact/contactFields';
import {groupByInitial} from '../../utils/contact/directory';
import {filterContacts} from '../../utils/contact/directorySearch';
import EmptyState from '../EmptyState';
import DialableContactRow from './DialableContactRow';
import DirectoryState from './DirectoryState';
import SectionedList from './SectionedList';

const MIN_INDEXED_CONTACT_COUNT = 40;

const EmptySegment = ({scope}) => {
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('ContactEditor', {scope});

  return scope === 'personal' ? (
    <EmptyState
      icon="person-add-outline"
      title="No contacts yet"
      message="Save your customers to see who’s calling. Only you see these."
      action={{label: 'Add a contact', onPress: openEditor}}
      secondaryAction={{
        label: 'Import from a file',
        onPress: () => navigation.navigate('ContactImport'),
      }}
    />
  ) : (
    <EmptyState
      icon="share-social-outline"
      title="No shared contacts"
      message="Contacts shared with you or with everyone appear here."
      action={{label: 'Add a shared contact', onPress: openEditor}}
    />
  );
};

/** The user's own contacts (scope 'personal'), or everything shared with them ('shared'). */
const ContactList = ({scope, query}) => {
  const userId = useSession(state => state.user?.id);
  const allContacts = useSearchableContacts();
  const isFiltered = query.trim() !== '';
  const contacts = useMemo(
    () =>
      allContacts.filter(
        contact =>
          (getOwnership(contact, userId) === 'own') === (scope === 'personal'),
      ),
    [allContacts, userId, scope],
  );
  const sections = useMemo(
    () =>
      isFiltered
        ? [{items: filterContacts(contacts, query)}]
        : groupByInitial(contacts),
    [contacts, isFiltered, query],
  );

  return (
    <SectionedList
      sections={sections}
      resetKey={`${scope}:${query}`}
      hasIndex={!isFiltered && contacts.length >= MIN_INDEXED_CONTACT_COUNT}
      renderRow={contact => (
        <DialableContactRow contact={contact} query={query} />
      )}>
      <DirectoryState
        storeName="contacts"
        errorTitle="Couldn’t load contacts"
        query={query}>
        <EmptySegment scope={scope} />
      </DirectoryState>
    </SectionedList>
  );
};

// The screen defers query, which keeps typing responsive only if the list skips the urgent render.
export default memo(ContactList);
