import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useParty} from '../../../hooks/useParty';
import {useIsOffline, useStore} from '../../../hooks/useRuntime';
import {isActiveMember} from '../../../stores/chat/conversationSelectors';
import {joinDetails} from '../../../utils/joinDetails';
import {showErrorToast} from '../../../utils/showToast';
import ConfirmModal from '../../ConfirmModal';
import PartyAvatar from '../../contact/PartyAvatar';
import IconButton from '../../IconButton';
import ListRow from '../../ListRow';

const RemoveMemberButton = ({conversationId, userId, name}) => {
  const removeMember = useStore('conversations', state => state.removeMember);
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    removeMember(conversationId, userId).catch(error =>
      showErrorToast(error, {failureText: 'Couldn’t remove them.'}),
    );
  };

  return (
    <>
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={`Remove ${name} from group`}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmModal
        isVisible={isConfirming}
        isDestructive
        title={`Remove ${name}?`}
        message="They’ll stop getting this group’s messages, and can only come back if a member adds them."
        confirmLabel="Remove"
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const MemberRow = ({conversation, userId}) => {
  const navigation = useNavigation();
  const {name, colleague} = useParty({userId});
  const isSelf = userId === useViewer().userId;
  const canRemove =
    conversation.type === 'group' && isActiveMember(conversation) && !isSelf;

  return (
    <ListRow
      leading={<PartyAvatar userId={userId} size={40} showsPresence />}
      title={name}
      subtitle={joinDetails(isSelf && 'You', colleague?.departmentName)}
      action={
        canRemove && (
          <RemoveMemberButton
            conversationId={conversation.id}
            userId={userId}
            name={name}
          />
        )
      }
      onPress={
        isSelf
          ? undefined
          : () => navigation.navigate('ContactProfile', {userId})
      }
    />
  );
};

export default MemberRow;
