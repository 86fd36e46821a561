import Button from '../../components/Button';
import ChatNameFields from '../../components/chat/ChatNameFields';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useChatNameForm} from '../../hooks/chat/useChatNameForm';
import {useConversation} from '../../hooks/chat/useConversation';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useIsOffline, useStore} from '../../hooks/useRuntime';

const EditChatScreen = ({route}) => {
  const closeScreen = useCloseScreen();
  const {
    id,
    type,
    title = '',
    description = '',
  } = useConversation(route.params.conversationId);
  const updateConversation = useStore(
    'conversations',
    state => state.updateConversation,
  );
  const isOffline = useIsOffline();
  const form = useChatNameForm({
    isChannel: type === 'channel',
    initialValues: {title, description},
    onSave: async values => {
      await updateConversation(id, values);
      closeScreen();
    },
  });

  return (
    <ScreenContainer isScrollable title={`Edit ${type}`}>
      <OfflineBanner
        message="You can save changes once you reconnect."
        className="mb-2"
      />
      <ChatNameFields {...form} />
      <Button
        label="Save"
        disabled={isOffline}
        isLoading={form.isPending}
        className="mt-2"
        onPress={form.onSubmit}
      />
      <DiscardChangesModal hasChanges={form.hasChanges && !form.isPending} />
    </ScreenContainer>
  );
};

export default EditChatScreen;
