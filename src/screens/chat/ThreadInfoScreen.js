import {useState} from 'react';
import {View} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConversationAvatar from '../../components/chat/ConversationAvatar';
import ExternalParticipants from '../../components/chat/info/ExternalParticipants';
import Members from '../../components/chat/info/Members';
import LeaveModal from '../../components/chat/LeaveModal';
import HeaderButton from '../../components/HeaderButton';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenContainer from '../../components/ScreenContainer';
import SettingRow from '../../components/SettingRow';
import SwitchRow from '../../components/SwitchRow';
import Typography from '../../components/Typography';
import {useConversation} from '../../hooks/chat/useConversation';
import {useConversationSubtitle} from '../../hooks/chat/useConversationSubtitle';
import {useRejoin} from '../../hooks/chat/useRejoin';
import {useViewer} from '../../hooks/chat/useViewer';
import {useIsOffline, useStores} from '../../hooks/useRuntime';
import {isActiveMember} from '../../stores/chat/conversationSelectors';
import {
  CONVERSATION_NOUNS,
  getConversationTitle,
} from '../../utils/chat/describeChat';

const Summary = ({conversation}) => (
  <View className="items-center gap-1 pb-4">
    <ConversationAvatar
      conversation={conversation}
      size={80}
      hasBadge={false}
    />
    <Typography
      role="heading"
      variant="title"
      numberOfLines={3}
      className="max-w-full pt-2 text-center">
      {getConversationTitle(conversation, useViewer())}
    </Typography>
    <Typography
      variant="secondary"
      color="text-secondary"
      className="text-center">
      {useConversationSubtitle(conversation)}
    </Typography>
    {Boolean(conversation.description) && (
      <Typography className="max-w-full pt-1 text-center">
        {conversation.description}
      </Typography>
    )}
  </View>
);

const ThreadInfoScreen = ({navigation, route}) => {
  const {conversationId} = route.params;
  const conversation = useConversation(conversationId);
  const {type, membership} = conversation;
  const {setPinned, setMuted} = useStores().conversations.getState();
  const [isLeaving, setIsLeaving] = useState(false);
  const {rejoinConversation, isPending} = useRejoin(conversationId);
  const isOffline = useIsOffline();
  const isActive = isActiveMember(conversation);
  const canEdit = isActive && (type === 'group' || type === 'channel');

  return (
    <ScreenContainer
      isGrouped
      isScrollable
      headerRight={
        canEdit && (
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate('EditChat', {conversationId})}
          />
        )
      }>
      <OfflineBanner
        message="Calls and changes to members need a connection."
        className="mb-3"
      />
      <Summary conversation={conversation} />
      {!isActive && !membership.canRejoin && (
        <Banner
          icon="person-remove-outline"
          title="You’re no longer in this group"
          message="Ask a member to add you again."
          className="mb-3"
        />
      )}
      <Card>
        <SettingRow
          icon="images-outline"
          label="Photos and files"
          onPress={() => navigation.navigate('SharedMedia', {conversationId})}
        />
        {isActive && (
          <SwitchRow
            icon="pushpin"
            label="Pin to top"
            value={membership.pinned}
            onValueChange={pinned => setPinned(conversationId, pinned)}
          />
        )}
        {isActive && (
          <SwitchRow
            icon="notifications-off-outline"
            label="Mute"
            description={
              type === 'direct' ? undefined : 'Mentions still notify you'
            }
            value={membership.muted}
            onValueChange={muted => setMuted(conversationId, muted)}
          />
        )}
      </Card>
      {type === 'sms_group' && (
        <ExternalParticipants conversation={conversation} />
      )}
      {isActive && <Members conversation={conversation} />}
      <Card className="mt-4">
        {isActive && type !== 'direct' && (
          <Button
            variant="dangerLink"
            label={`Leave ${CONVERSATION_NOUNS[type]}`}
            disabled={isOffline}
            className="my-1"
            onPress={() => setIsLeaving(true)}
          />
        )}
        {membership.canRejoin && (
          <Button
            variant="link"
            label="Rejoin"
            disabled={isOffline}
            isLoading={isPending}
            className="my-1"
            onPress={rejoinConversation}
          />
        )}
      </Card>
      <LeaveModal
        conversation={conversation}
        isVisible={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </ScreenContainer>
  );
};

export default ThreadInfoScreen;
