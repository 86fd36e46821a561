import {useState} from 'react';
import {View} from 'react-native';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ConfirmModal from '../../components/ConfirmModal';
import DialableContactRow from '../../components/contact/DialableContactRow';
import ProfileHeading from '../../components/contact/ProfileHeading';
import SectionedList from '../../components/contact/SectionedList';
import UnavailableScreen from '../../components/contact/UnavailableScreen';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {MAX_SMS_RECIPIENT_COUNT} from '../../utils/chat/limits';
import {listGroupContacts} from '../../utils/contact/contactFields';
import {listGroupNumbers} from '../../utils/contact/pickerOptions';
import {formatCount} from '../../utils/formatCount';
import {showToast} from '../../utils/showToast';

const ContactGroupScreen = ({navigation, route}) => {
  const {groupId} = route.params;
  const group = useStore('contactGroups', state =>
    state.groups.find(({id}) => id === groupId),
  );
  const deleteGroup = useStore('contactGroups', state => state.deleteGroup);
  const {contacts, contactsById} = useStore('contacts', state => state);
  const closeScreen = useCloseScreen();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(
    async () => {
      await deleteGroup(groupId).finally(() => setIsConfirming(false));
      closeScreen();
    },
    {failureText: 'Couldn’t delete the group.'},
  );

  if (!group) {
    return (
      <UnavailableScreen
        title="Group deleted"
        message="Its contacts are still in your lists."
      />
    );
  }
  const members = listGroupContacts(group, contacts);
  const numbers = listGroupNumbers(group, contactsById);

  const handleMessage = () =>
    numbers.length > MAX_SMS_RECIPIENT_COUNT
      ? showToast(
          `A group text can go to up to ${MAX_SMS_RECIPIENT_COUNT} numbers. This group has ${numbers.length}.`,
        )
      : navigation.navigate('NewText', {numbers});

  const handleEdit = () => navigation.navigate('ContactGroupEditor', {groupId});

  const heading = (
    <ProfileHeading
      isOnPlainBackground
      avatar={<Avatar id={groupId} icon="people" size={80} />}
      name={group.name}
      description={formatCount(members.length, 'contact')}
      actions={[
        {
          icon: 'chatbox',
          label: 'Message',
          disabled: numbers.length === 0,
          onPress: handleMessage,
        },
        {
          icon: 'create',
          label: 'Edit',
          disabled: isOffline,
          onPress: handleEdit,
        },
        {
          icon: 'trash',
          label: 'Delete',
          isDestructive: true,
          disabled: isOffline,
          onPress: () => setIsConfirming(true),
        },
      ]}
    />
  );

  return (
    <ScreenContainer>
      <OfflineBanner message="Calls and changes to a group need a connection." />
      <SectionedList
        sections={[{title: 'Contacts', items: members}]}
        renderRow={contact => <DialableContactRow contact={contact} />}
        ListHeaderComponent={heading}
        ListEmptyComponent={
          <View className="items-center gap-5 px-6 py-10">
            <Typography color="text-secondary" className="text-center">
              No one is in this group yet.
            </Typography>
            <Button
              label="Add contacts"
              disabled={isOffline}
              className="max-w-full"
              onPress={handleEdit}
            />
          </View>
        }
      />
      <ConfirmModal
        isDestructive
        isVisible={isConfirming}
        title={`Delete ${group.name}?`}
        message="The contacts in it won’t be deleted."
        confirmLabel="Delete group"
        isLoading={deletion.isPending}
        onConfirm={deletion.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </ScreenContainer>
  );
};

export default ContactGroupScreen;
