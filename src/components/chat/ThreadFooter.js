import {View} from 'react-native';
import {useRejoin} from '../../hooks/chat/useRejoin';
import {useViewer} from '../../hooks/chat/useViewer';
import {useStore} from '../../hooks/useRuntime';
import {
  CONVERSATION_NOUNS,
  listOtherUserIds,
} from '../../utils/chat/describeChat';
import Button from '../Button';
import Typography from '../Typography';
import Composer from './composer/Composer';

const ReadOnlyNotice = ({message, children}) => (
  <View className="gap-3 border-t border-border px-4 py-3">
    <Typography
      variant="secondary"
      color="text-secondary"
      className="text-center">
      {message}
    </Typography>
    {children}
  </View>
);

/** The composer, or the reason why the user cannot write. */
const ThreadFooter = ({conversation}) => {
  const {id, type, isActive, canRejoin} = conversation;
  const [otherUserId] = listOtherUserIds(conversation, useViewer().userId);
  const isDeactivated = useStore(
    'colleagues',
    state =>
      type === 'direct' &&
      state.colleaguesById[otherUserId]?.isActive === false,
  );
  const {rejoinConversation, isPending} = useRejoin(id);

  if (isDeactivated) {
    return (
      <ReadOnlyNotice message="This colleague’s account is no longer active." />
    );
  }
  if (isActive) {
    return <Composer conversation={conversation} />;
  }
  if (!canRejoin) {
    return (
      <ReadOnlyNotice message="You were removed from this group. Ask a member to add you again." />
    );
  }
  return (
    <ReadOnlyNotice
      message={`You left this ${CONVERSATION_NOUNS[type]}. If you rejoin, you’ll only see new messages.`}>
      <Button
        label="Rejoin"
        isLoading={isPending}
        onPress={rejoinConversation}
      />
    </ReadOnlyNotice>
  );
};

export default ThreadFooter;
