import {useState} from 'react';
import {useNumberActions} from '../../../hooks/chat/useNumberActions';
import {useRejoin} from '../../../hooks/chat/useRejoin';
import {useViewer} from '../../../hooks/chat/useViewer';
import {useStores} from '../../../hooks/useRuntime';
import {isActiveMember} from '../../../stores/chat/conversationSelectors';
import {
  CONVERSATION_NOUNS,
  getConversationTitle,
} from '../../../utils/chat/describeChat';
import ActionSheet from '../../ActionSheet';
import LeaveModal from '../LeaveModal';
import {getMembershipToggles} from './membershipMenu';

/** The long-press actions of a row in Chats. */
const ConversationSheet = ({conversation, isVisible, onClose}) => {
  const {id, type, externalNumbers, membership} = conversation;
  const {conversations} = useStores();
  const getNumberActions = useNumberActions();
  const [isLeaving, setIsLeaving] = useState(false);
  const {rejoinConversation} = useRejoin(id);
  const isActive = isActiveMember(conversation);

  const actions = [
    ...(isActive
      ? Object.values(getMembershipToggles(conversation, conversations))
      : []),
    ...externalNumbers.flatMap(getNumberActions),
    membership.canRejoin && {
      label: 'Rejoin',
      icon: 'enter-outline',
      onPress: rejoinConversation,
    },
    isActive &&
      type !== 'direct' && {
        label: `Leave ${CONVERSATION_NOUNS[type]}`,
        icon: 'exit-outline',
        isDestructive: true,
        onPress: () => setIsLeaving(true),
      },
  ];

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={getConversationTitle(conversation, useViewer())}
        actions={actions}
        onClose={onClose}
      />
      <LeaveModal
        conversation={conversation}
        isVisible={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </>
  );
};

export default ConversationSheet;
