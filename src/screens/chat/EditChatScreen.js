import ChatNameForm from '../../components/chat/ChatNameForm';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useConversation} from '../../hooks/chat/useConversation';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useStore} from '../../hooks/useRuntime';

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

  const handleSave = async values => {
    await updateConversation(id, values);
    closeScreen();
  };

  return (
    <ScreenContainer isScrollable title={`Edit ${type}`}>
      <OfflineBanner
        message="You can save changes once you reconnect."
        className="mb-2"
      />
      <ChatNameForm
        isChannel={type === 'channel'}
        initialValues={{title, description}}
        submitLabel="Save"
        onSave={handleSave}
      />
    </ScreenContainer>
  );
};

export default EditChatScreen;
