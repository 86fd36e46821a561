import {useState} from 'react';
import {useAttachmentActions} from '../../../hooks/chat/useAttachmentActions';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useCopyText} from '../../../hooks/useCopyText';
import {useStores} from '../../../hooks/useRuntime';
import {describeDelivery} from '../../../utils/chat/deliveries';
import {describeContent, getSenderName} from '../../../utils/chat/describeChat';
import {getMessagePermissions, toQuote} from '../../../utils/chat/messages';
import {formatDayAndTime} from '../../../utils/formatTime';
import {showErrorToast} from '../../../utils/showToast';
import ActionSheet from '../../ActionSheet';
import ConfirmModal from '../../ConfirmModal';
import Typography from '../../Typography';
import ReactionPicker from './ReactionPicker';
import {useThreadContext} from './ThreadContext';

const DeliveryList = ({deliveries = []}) => {
  const {getName} = useViewer();
  return deliveries.map(delivery => (
    <Typography
      key={delivery.e164}
      variant="caption"
      color="text-secondary"
      className="px-5 pb-2">
      {getName({e164: delivery.e164})} · {describeDelivery(delivery)}
    </Typography>
  ));
};

/** The long-press actions of a message. */
const MessageSheet = ({message, isVisible, onClose}) => {
  const {id, conversationId, clientId, body, attachment} = message;
  const stores = useStores();
  const copyText = useCopyText();
  const viewer = useViewer();
  const {isActive} = useThreadContext();
  const {shareAttachment} = useAttachmentActions();
  const [isDeleting, setIsDeleting] = useState(false);
  const [queuedIds, setQueuedIds] = useState([]);
  const {isQueued, canRespond, canEdit, canDelete} = getMessagePermissions(
    message,
    viewer.userId,
    isActive,
  );
  const {startReply, startEdit} = stores.drafts.getState();
  const {retryEntry, discardEntries, listAlbumClientIds} =
    stores.outbox.getState();

  const confirmDeletion = () => {
    setQueuedIds(listAlbumClientIds(clientId));
    setIsDeleting(true);
  };

  const handleDelete = () => {
    setIsDeleting(false);
    if (isQueued) {
      discardEntries(queuedIds);
    } else {
      stores.messages
        .getState()
        .deleteMessage(id)
        .catch(error =>
          showErrorToast(error, {failureText: 'Couldn’t delete the message.'}),
        );
    }
  };

  const actions = [
    message.status === 'failed' && {
      label: 'Retry',
      icon: 'refresh-outline',
      onPress: () => retryEntry(clientId),
    },
    canRespond && {
      label: 'Reply',
      icon: 'arrow-undo-outline',
      onPress: () => startReply(conversationId, toQuote(message)),
    },
    Boolean(body) && {
      label: 'Copy',
      icon: 'copy-outline',
      onPress: () => copyText(body),
    },
    attachment?.key && {
      label: 'Share or save',
      icon: 'share-outline',
      onPress: () => shareAttachment(attachment),
    },
    canEdit && {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => startEdit(conversationId, message),
    },
    canDelete && {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  const renderHeader = selectAction => (
    <>
      <DeliveryList deliveries={message.deliveries} />
      {canRespond && (
        <ReactionPicker message={message} selectAction={selectAction} />
      )}
    </>
  );

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={`${getSenderName(message, viewer)} · ${formatDayAndTime(message.sentAt)}`}
        actions={actions}
        renderHeader={renderHeader}
        onClose={onClose}
      />
      <ConfirmModal
        isVisible={isDeleting}
        isDestructive
        title="Delete this message?"
        message={`“${describeContent(message, isQueued ? queuedIds.length : 1)}” ${isQueued ? 'won’t be sent.' : 'will be removed for everyone in this chat.'}`}
        confirmLabel="Delete"
        onConfirm={handleDelete}
        onCancel={() => setIsDeleting(false)}
      />
    </>
  );
};

export default MessageSheet;
