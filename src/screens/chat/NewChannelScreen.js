import Button from '../../components/Button';
import ChatNameFields from '../../components/chat/ChatNameFields';
import DiscardChangesModal from '../../components/DiscardChangesModal';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useChatNameForm} from '../../hooks/chat/useChatNameForm';
import {useReplaceWithThread} from '../../hooks/chat/useReplaceWithThread';
import {useIsOffline, useStore} from '../../hooks/useRuntime';

const NewChannelScreen = () => {
  const replaceWithThread = useReplaceWithThread();
  const createChannel = useStore('conversations', state => state.createChannel);
  const isOffline = useIsOffline();
  const form = useChatNameForm({
    isChannel: true,
    initialValues: {title: '', description: ''},
    onSave: async values => replaceWithThread(await createChannel(values)),
  });

  return (
    <ScreenContainer isScrollable title="New channel">
      <OfflineBanner
        message="You can create a channel once you reconnect."
        className="mb-2"
      />
      <Typography variant="secondary" color="text-secondary">
        Anyone in your company can find this channel, join it and read its
        history.
      </Typography>
      <ChatNameFields {...form} />
      <Button
        label="Create channel"
        disabled={isOffline}
        isLoading={form.isPending}
        className="mt-2"
        onPress={form.onSubmit}
      />
      <DiscardChangesModal hasChanges={form.hasChanges && !form.isPending} />
    </ScreenContainer>
  );
};

export default NewChannelScreen;
