import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useConversationSubtitle} from '../../hooks/chat/useConversationSubtitle';
import {useViewer} from '../../hooks/chat/useViewer';
import {useStore} from '../../hooks/useRuntime';
import {useShowsRowAvatar} from '../../hooks/useShowsRowAvatar';
import {
  describeTyping,
  getConversationTitle,
} from '../../utils/chat/describeChat';
import Touchable from '../Touchable';
import Typography from '../Typography';
import ConversationAvatar from './ConversationAvatar';

/** The header of a thread, which opens its info screen. */
const ThreadTitle = ({conversation}) => {
  const navigation = useNavigation();
  const viewer = useViewer();
  const title = getConversationTitle(conversation, viewer);
  const subtitle = useConversationSubtitle(conversation);
  const showsAvatar = useShowsRowAvatar();
  const typingUserIds = useStore(
    'typing',
    state => state.typingUserIdsById[conversation.id],
  );

  return (
    <Touchable
      aria-label={`${title}, chat info`}
      onPress={() =>
        navigation.navigate('ThreadInfo', {conversationId: conversation.id})
      }
      className="min-h-11 flex-row items-center gap-2.5 py-1 pl-1">
      {showsAvatar && (
        <ConversationAvatar
          conversation={conversation}
          size={40}
          hasBadge={conversation.type === 'direct'}
        />
      )}
      <View className="flex-1">
        <Typography
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {title}
        </Typography>
        <Typography
          variant="caption"
          color="text-secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}>
          {typingUserIds?.length > 0
            ? describeTyping(typingUserIds, viewer)
            : subtitle}
        </Typography>
      </View>
    </Touchable>
  );
};

export default ThreadTitle;
