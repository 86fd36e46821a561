import {useNavigation} from '@react-navigation/native';
import {useStore} from '../../hooks/useRuntime';
import {formatCount} from '../../utils/formatCount';
import {matchesQuery} from '../../utils/searchText';
import Avatar from '../Avatar';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListRow from '../ListRow';
import DirectoryState from './DirectoryState';
import SectionedList from './SectionedList';

const GroupList = ({query}) => {
  const navigation = useNavigation();
  const groups = useStore('contactGroups', state => state.groups);
  const contactsById = useStore('contacts', state => state.contactsById);
  const sections = [
    {
      title: 'Your groups',
      items: groups.filter(({name}) => matchesQuery(name, query)),
    },
  ];

  const renderRow = ({id, name, contactIds}) => (
    <ListRow
      leading={<Avatar id={id} icon="people" />}
      title={name}
      query={query}
      subtitle={formatCount(
        contactIds.filter(contactId => contactsById[contactId]).length,
        'contact',
      )}
      trailing={
        <Icon name="chevron-forward" size={17} color="text-secondary" />
      }
      onPress={() => navigation.navigate('ContactGroup', {groupId: id})}
    />
  );

  return (
    <SectionedList sections={sections} resetKey={query} renderRow={renderRow}>
      <DirectoryState
        storeName="contactGroups"
        errorTitle="Couldn’t load groups"
        query={query}>
        <EmptyState
          icon="people-outline"
          title="No groups yet"
          message="Group contacts to find them faster and text them together."
          action={{
            label: 'Create a group',
            onPress: () => navigation.navigate('ContactGroupEditor'),
          }}
        />
      </DirectoryState>
    </SectionedList>
  );
};

export default GroupList;
