import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useBlockAction} from '../../hooks/contact/useBlockAction';
import {useParty} from '../../hooks/useParty';
import {useIsOffline} from '../../hooks/useRuntime';
import {useStartCall} from '../../hooks/useStartCall';
import Avatar from '../Avatar';
import BlockModal from './BlockModal';
import DetailRow from './DetailRow';
import ProfileHeading from './ProfileHeading';
import ProfileLayout from './ProfileLayout';

/** The profile of a number, short code or sender name that no contact has. */
const NumberProfile = ({e164}) => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const isOffline = useIsOffline();
  const {name} = useParty({e164});
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const {isBlocked, blockAction} = useBlockAction({
    name,
    numbers: [e164],
    onBlock: () => setIsConfirmingBlock(true),
  });
  const isPhoneNumber = e164.startsWith('+');

  const heading = (
    <ProfileHeading
      avatar={<Avatar size={80} />}
      name={name}
      description="Not in your contacts"
      isBlocked={isBlocked}
      actions={[
        {
          icon: 'call',
          label: 'Call',
          disabled: isOffline || !isPhoneNumber,
          onPress: () => startCall({number: e164}),
        },
        {
          icon: 'chatbox',
          label: 'Message',
          disabled: !isPhoneNumber,
          onPress: () => navigation.navigate('NewText', {numbers: [e164]}),
        },
        {
          icon: 'person-add',
          label: 'Add',
          disabled: !isPhoneNumber,
          onPress: () => navigation.navigate('ContactEditor', {e164}),
        },
        {...blockAction, icon: isBlocked ? 'checkmark-circle' : 'ban'},
      ]}
    />
  );
  const details = [
    <DetailRow
      key={e164}
      icon="call-outline"
      value={name}
      caption={isPhoneNumber ? 'Phone' : 'Sender'}
    />,
  ];

  return (
    <ProfileLayout
      party={{numbers: [e164]}}
      heading={heading}
      details={details}>
      <BlockModal
        isVisible={isConfirmingBlock}
        name={name}
        e164={e164}
        onClose={() => setIsConfirmingBlock(false)}
      />
    </ProfileLayout>
  );
};

export default NumberProfile;
