import ChatNameForm from '../../components/chat/ChatNameForm';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import Typography from '../../components/Typography';
import {useReplaceWithThread} from '../../hooks/chat/useReplaceWithThread';
import {useStore} from '../../hooks/useRuntime';

const NewChannelScreen = () => {
  const replaceWithThread = useReplaceWithThread();
  const createChannel = useStore('conversations', state => state.createChannel);

  const handleSave = async values =>
    replaceWithThread(await createChannel(values));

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
      <ChatNameForm
        isChannel
        initialValues={{title: '', description: ''}}
        submitLabel="Create channel"
        onSave={handleSave}
      />
    </ScreenContainer>
  );
};

export default NewChannelScreen;
