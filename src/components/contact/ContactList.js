import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import {useMemo} from 'react';
import {useSession, useStore} from '../../hooks/useRuntime';
import {
  getContactName,
  getDialString,
  getOwnership,
} from '../../utils/contact/contactFields';
import {filterContacts, groupByInitial} from '../../utils/contact/directory';
import EmptyState from '../EmptyState';
import CallButton from './CallButton';
import ContactRow from './ContactRow';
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
  const navigation = useNavigation();
  const userId = useSession(state => state.user?.id);
  const contacts = useStore('contacts', state => state.contacts);
  const sections = useMemo(() => {
    const inScope = contacts.filter(
      contact =>
        (getOwnership(contact, userId) === 'own') === (scope === 'personal'),
    );
    return query.trim() === ''
      ? groupByInitial(inScope)
      : [{items: filterContacts(inScope, query)}];
  }, [contacts, userId, scope, query]);

  const renderRow = contact => (
    <ContactRow
      contact={contact}
      query={query}
      action={
        contact.phones.length > 0 && (
          <CallButton
            name={getContactName(contact)}
            target={{number: getDialString(contact.phones[0])}}
          />
        )
      }
      onPress={() =>
        navigation.navigate('ContactProfile', {contactId: contact.id})
      }
    />
  );

  return (
    <SectionedList
      sections={sections}
      resetKey={`${scope}:${query}`}
      hasIndex={
        query.trim() === '' &&
        sumBy(sections, ({items}) => items.length) >= MIN_INDEXED_CONTACT_COUNT
      }
      renderRow={renderRow}>
      <DirectoryState
        storeName="contacts"
        errorTitle="Couldn’t load contacts"
        query={query}>
        <EmptySegment scope={scope} />
      </DirectoryState>
    </SectionedList>
  );
};

export default ContactList;
