import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useBlockAction} from '../../hooks/contact/useBlockAction';
import {useContactDetails} from '../../hooks/contact/useContactDetails';
import {useOnlineAction} from '../../hooks/useOnlineAction';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {useRegion} from '../../hooks/useRegion';
import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import {
  describeSharing,
  formatContactPhone,
  getContactName,
  getDialString,
  listNumbers,
} from '../../utils/contact/contactFields';
import {joinDetails} from '../../utils/joinDetails';
import ActionSheet from '../ActionSheet';
import Avatar from '../Avatar';
import HeaderButton from '../HeaderButton';
import BlockModal from './BlockModal';
import DeleteContactModal from './DeleteContactModal';
import DetailRow from './DetailRow';
import GroupMembershipSheet from './GroupMembershipSheet';
import ProfileHeading from './ProfileHeading';
import ProfileLayout from './ProfileLayout';
import ShareContactSheet from './ShareContactSheet';

const ContactProfile = ({contact, ownership}) => {
  const navigation = useNavigation();
  const region = useRegion();
  const resolveParty = usePartyResolver();
  const startCall = useStartCall();
  const requireOnline = useOnlineAction();
  const isOffline = useIsOffline();
  // The sheet or dialog on screen: 'call', 'message', 'share', 'more', 'groups', 'block' or 'delete'.
  const [overlay, setOverlay] = useState(null);
  const name = getContactName(contact);
  const numbers = listNumbers(contact);
  const canEdit = ownership !== 'received';
  const {isBlocked, blockAction} = useBlockAction({
    name,
    numbers,
    onBlock: () => setOverlay('block'),
  });

  const getOverlayProps = overlayName => ({
    isVisible: overlay === overlayName,
    onClose: () => setOverlay(null),
  });
  const phoneHandlers = {
    call: phone => startCall({number: getDialString(phone)}),
    message: ({e164}) => navigation.navigate('NewText', {numbers: [e164]}),
  };
  const choosePhone = purpose =>
    contact.phones.length > 1
      ? setOverlay(purpose)
      : phoneHandlers[purpose](contact.phones[0]);
  const listPhoneActions = purpose =>
    contact.phones.map(phone => ({
      label: formatContactPhone(phone, region),
      description: phone.label,
      onPress: () => phoneHandlers[purpose](phone),
    }));
  const moreActions = [
    requireOnline({
      icon: 'people-outline',
      label: 'Add to group',
      onPress: () => setOverlay('groups'),
    }),
    blockAction,
    canEdit && {
      icon: 'trash-outline',
      label: 'Delete contact',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  const heading = (
    <ProfileHeading
      avatar={<Avatar id={contact.id} name={name} size={80} />}
      name={name}
      description={joinDetails(
        contact.company !== name && contact.company,
        describeSharing(
          contact,
          ownership,
          userId => resolveParty({userId}).name,
        ),
      )}
      isBlocked={isBlocked}
      isUnsynchronized={contact.isPending && isOffline}
      actions={[
        {
          icon: 'call',
          label: 'Call',
          disabled: isOffline || numbers.length === 0,
          onPress: () => choosePhone('call'),
        },
        {
          icon: 'chatbox',
          label: 'Message',
          disabled: numbers.length === 0,
          onPress: () => choosePhone('message'),
        },
        {
          icon: 'share-social',
          label: 'Share',
          onPress: () => setOverlay('share'),
        },
        {
          icon: 'ellipsis-horizontal',
          label: 'More',
          onPress: () => setOverlay('more'),
        },
      ]}
    />
  );

  return (
    <ProfileLayout
      party={{numbers}}
      heading={heading}
      details={useContactDetails(contact).map((detail, index) => (
        <DetailRow key={index} {...detail} />
      ))}
      headerRight={
        canEdit && (
          <HeaderButton
            label="Edit"
            onPress={() =>
              navigation.navigate('ContactEditor', {contactId: contact.id})
            }
          />
        )
      }>
      <ActionSheet
        title={`Call ${name}`}
        actions={listPhoneActions('call')}
        {...getOverlayProps('call')}
      />
      <ActionSheet
        title={`Text ${name}`}
        actions={listPhoneActions('message')}
        {...getOverlayProps('message')}
      />
      <ActionSheet
        title={name}
        actions={moreActions}
        {...getOverlayProps('more')}
      />
      <ShareContactSheet
        contact={contact}
        isOwner={ownership === 'own'}
        {...getOverlayProps('share')}
      />
      <GroupMembershipSheet
        contactId={contact.id}
        {...getOverlayProps('groups')}
      />
      <BlockModal
        name={name}
        contactId={contact.id}
        {...getOverlayProps('block')}
      />
      <DeleteContactModal contact={contact} {...getOverlayProps('delete')} />
    </ProfileLayout>
  );
};

export default ContactProfile;
