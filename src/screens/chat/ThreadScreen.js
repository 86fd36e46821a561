import {useEffect} from 'react';
import {View} from 'react-native';
import DialChips from '../../components/chat/DialChips';
import MessageFeed from '../../components/chat/feed/MessageFeed';
import ThreadCallButtons from '../../components/chat/ThreadCallButtons';
import ThreadFooter from '../../components/chat/ThreadFooter';
import ThreadTitle from '../../components/chat/ThreadTitle';
import UnavailableScreen from '../../components/contact/UnavailableScreen';
import ListState from '../../components/ListState';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import {useConversationDetails} from '../../hooks/chat/useConversation';
import {useReadTracking} from '../../hooks/chat/useReadTracking';
import {useStopAudioOnBlur} from '../../hooks/chat/useStopAudioOnBlur';
import {useStore} from '../../hooks/useRuntime';

/** A notification or a search result can name a conversation that is not cached. */
const UncachedThread = ({conversationId}) => {
  const refreshConversation = useStore(
    'conversations',
    state => state.refreshConversation,
  );
  const error = useStore(
    'conversations',
    state => state.errorsById[conversationId],
  );

  useEffect(() => {
    refreshConversation(conversationId);
  }, [conversationId, refreshConversation]);

  if (error?.code === 'conversation_not_found') {
    return (
      <UnavailableScreen
        title="Chat unavailable"
        message="It no longer exists, or you don’t have access to it."
      />
    );
  }
  return (
    <ScreenContainer>
      <OfflineBanner message="This chat will open once you reconnect." />
      <ListState
        isLoading
        error={error}
        errorTitle="Couldn’t open this chat"
        onRetry={() => refreshConversation(conversationId)}
      />
    </ScreenContainer>
  );
};

const Thread = ({conversation, target}) => {
  const isSms = conversation.type === 'sms_group';
  const canCall =
    !isSms && conversation.isActive && conversation.memberCount > 1;
  useReadTracking(conversation.id);
  useStopAudioOnBlur();

  return (
    <ScreenContainer
      headerContent={<ThreadTitle conversation={conversation} />}
      headerRight={
        canCall && <ThreadCallButtons conversation={conversation} />
      }>
      {/* With large text and a keyboard these shrink first, so that Send stays on screen. */}
      <View className="shrink-[1000] overflow-hidden">
        <OfflineBanner
          message="Calls are unavailable, and messages can’t be sent yet."
          className="mx-3 my-2"
        />
        {isSms && <DialChips numbers={conversation.externalNumbers} />}
      </View>
      <MessageFeed conversation={conversation} target={target} />
      <ThreadFooter conversation={conversation} />
    </ScreenContainer>
  );
};

const ThreadScreen = ({route: {params}}) => {
  const {conversationId, ...target} = params;
  const conversation = useConversationDetails(conversationId);

  return conversation ? (
    <Thread key={conversationId} conversation={conversation} target={target} />
  ) : (
    <UncachedThread conversationId={conversationId} />
  );
};

export default ThreadScreen;
