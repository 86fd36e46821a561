import {useDeferredValue, useState} from 'react';
import ActionSheet from '../../components/ActionSheet';
import ConnectionPill from '../../components/ConnectionPill';
import ColleagueList from '../../components/contact/ColleagueList';
import ContactList from '../../components/contact/ContactList';
import GroupList from '../../components/contact/GroupList';
import RejectedWriteBanner from '../../components/contact/RejectedWriteBanner';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import {useOnlineAction} from '../../hooks/useOnlineAction';

const SEGMENTS = [
  {value: 'personal', label: 'Personal'},
  {value: 'shared', label: 'Shared'},
  {value: 'colleagues', label: 'Colleagues'},
  {value: 'groups', label: 'Groups'},
];

const LISTS_BY_SEGMENT = {
  personal: ContactList,
  shared: ContactList,
  colleagues: ColleagueList,
  groups: GroupList,
};

const ContactsScreen = ({navigation}) => {
  const requireOnline = useOnlineAction();
  const [segment, setSegment] = useState('personal');
  const [query, setQuery] = useState('');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const List = LISTS_BY_SEGMENT[segment];

  const openCreator = (targetSegment, ...route) => {
    setSegment(targetSegment);
    setQuery('');
    navigation.navigate(...route);
  };
  const addActions = [
    {
      icon: 'person-add-outline',
      label: 'New contact',
      description: 'Only you see it',
      onPress: () => openCreator('personal', 'ContactEditor'),
    },
    {
      icon: 'business-outline',
      label: 'New shared contact',
      description: 'Everyone can see and edit it',
      onPress: () => openCreator('shared', 'ContactEditor', {scope: 'shared'}),
    },
    requireOnline({
      icon: 'people-outline',
      label: 'New group',
      onPress: () => openCreator('groups', 'ContactGroupEditor'),
    }),
    requireOnline({
      icon: 'download-outline',
      label: 'Import from a file',
      onPress: () => openCreator('personal', 'ContactImport'),
    }),
  ];

  return (
    <ScreenContainer
      title="Contacts"
      headerRight={
        <>
          <ConnectionPill />
          <IconButton
            variant="primary"
            icon="add"
            label="Add"
            onPress={() => setIsSheetVisible(true)}
          />
        </>
      }>
      <OfflineBanner message="Calls are unavailable. Edits sync later." />
      <RejectedWriteBanner />
      <SearchField
        className="mx-4"
        placeholder="Name, number or extension"
        value={query}
        onChangeText={setQuery}
      />
      <SegmentedControl
        className="mx-4 mb-1 mt-2"
        segments={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      <List scope={segment} query={useDeferredValue(query)} />
      <ActionSheet
        isVisible={isSheetVisible}
        actions={addActions}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScreenContainer>
  );
};

export default ContactsScreen;
