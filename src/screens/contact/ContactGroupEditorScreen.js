import difference from 'lodash/difference';
import {useState} from 'react';
import HeaderButton from '../../components/HeaderButton';
import PeoplePicker from '../../components/contact/PeoplePicker';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import TextField from '../../components/TextField';
import {useSaveAndLeave} from '../../hooks/contact/useSaveAndLeave';
import {useIsOffline, useStores} from '../../hooks/useRuntime';
import {createId} from '../../utils/createId';

const MAX_GROUP_NAME_LENGTH = 40;

/** Edits groupId, or creates a group that starts with contactIds. */
const ContactGroupEditorScreen = ({route}) => {
  const {groupId, contactIds: initialContactIds = []} = route.params ?? {};
  const stores = useStores();
  const {groups, createGroup, updateGroup} = stores.contactGroups.getState();
  const [original] = useState(() => {
    const group = groups.find(({id}) => id === groupId) ?? {
      id: createId(),
      name: '',
      contactIds: initialContactIds,
    };
    return {
      ...group,
      contactIds: group.contactIds.filter(
        id => stores.contacts.getState().contactsById[id],
      ),
    };
  });
  const [name, setName] = useState(original.name);
  const [contactIds, setContactIds] = useState(original.contactIds);
  const [showsError, setShowsError] = useState(false);
  const addedContactIds = difference(contactIds, original.contactIds);
  const removedContactIds = difference(original.contactIds, contactIds);
  const hasChanges =
    name !== original.name ||
    addedContactIds.length + removedContactIds.length > 0;
  const isNameBlank = name.trim() === '';

  const {runSave, isSaving, isSaved} = useSaveAndLeave(() =>
    groupId
      ? updateGroup(groupId, {name, addedContactIds, removedContactIds})
      : createGroup({id: original.id, name, contactIds}),
  );

  return (
    <ScreenContainer
      title={groupId ? 'Edit group' : 'New group'}
      headerRight={
        <HeaderButton
          label="Save"
          disabled={useIsOffline()}
          isLoading={isSaving}
          onPress={isNameBlank ? () => setShowsError(true) : runSave}
        />
      }>
      <OfflineBanner message="Saving a group needs a connection." />
      <TextField
        className="mx-4 mb-3"
        label="Group name"
        hint={`Up to ${MAX_GROUP_NAME_LENGTH} characters`}
        value={name}
        error={showsError && isNameBlank && 'Enter a name for the group.'}
        maxLength={MAX_GROUP_NAME_LENGTH}
        autoFocus={!groupId}
        enterKeyHint="done"
        onChangeText={setName}
      />
      <PeoplePicker
        sources={['wholeContacts']}
        selection={contactIds.map(contactId => ({contactId}))}
        onSelectionChange={selection =>
          setContactIds(selection.map(({contactId}) => contactId))
        }
      />
      <DiscardChangesModal hasChanges={hasChanges && !isSaved} />
    </ScreenContainer>
  );
};

export default ContactGroupEditorScreen;
