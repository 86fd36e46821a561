import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';
import {showToast} from '../../utils/showToast';
import ActionSheet from '../ActionSheet';

/** Adds a contact to one of the user's groups, or removes it from one. */
const GroupMembershipSheet = ({isVisible, contactId, onClose}) => {
  const navigation = useNavigation();
  const groups = useStore('contactGroups', state => state.groups);
  const updateGroup = useStore('contactGroups', state => state.updateGroup);
  const {runAction: toggleMembership} = useAsyncAction(
    async ({id, name}, isMember) => {
      await updateGroup(id, {
        [isMember ? 'removedContactIds' : 'addedContactIds']: [contactId],
      });
      showToast(isMember ? `Removed from ${name}` : `Added to ${name}`, {
        tone: 'success',
      });
    },
    {failureText: 'Couldn’t change the group.'},
  );

  const groupActions = groups.map(group => {
    const isMember = group.contactIds.includes(contactId);
    return {
      icon: 'people-outline',
      label: group.name,
      isSelected: isMember,
      onPress: () => toggleMembership(group, isMember),
    };
  });
  const createAction = {
    icon: 'add',
    label: 'New group',
    onPress: () =>
      navigation.navigate('ContactGroupEditor', {contactIds: [contactId]}),
  };

  return (
    <ActionSheet
      isVisible={isVisible}
      title="Add to group"
      actions={[...groupActions, createAction]}
      onClose={onClose}
    />
  );
};

export default GroupMembershipSheet;
