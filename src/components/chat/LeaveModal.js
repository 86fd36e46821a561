import {useViewer} from '../../hooks/chat/useViewer';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStore} from '../../hooks/useRuntime';
import {getConversationTitle} from '../../utils/chat/describeChat';
import {getErrorMessage} from '../../utils/errorMessages';
import ConfirmModal from '../ConfirmModal';
import Typography from '../Typography';

const LeaveModal = ({conversation, isVisible, onClose}) => {
  const viewer = useViewer();
  const leaveConversation = useStore(
    'conversations',
    state => state.leaveConversation,
  );
  const {runAction, isPending, error} = useAsyncAction(
    async () => {
      await leaveConversation(conversation.id);
      onClose();
    },
    {onError: null},
  );

  return (
    <ConfirmModal
      isVisible={isVisible}
      isDestructive
      isLoading={isPending}
      title={`Leave ${getConversationTitle(conversation, viewer)}?`}
      message="You’ll stop getting its messages. If you rejoin, you’ll only see what’s sent from then on."
      confirmLabel="Leave"
      onConfirm={runAction}
      onCancel={onClose}>
      {error && (
        <Typography role="alert" variant="secondary" color="danger">
          {getErrorMessage(error)}
        </Typography>
      )}
    </ConfirmModal>
  );
};

export default LeaveModal;
