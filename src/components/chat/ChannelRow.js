import {useNavigation} from '@react-navigation/native';
import {useConversation} from '../../hooks/chat/useConversation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOffline, useStore} from '../../hooks/useRuntime';
import {isActiveMember} from '../../stores/chat/conversationSelectors';
import {formatCount} from '../../utils/formatCount';
import {joinDetails} from '../../utils/joinDetails';
import Chip from '../Chip';
import ListRow from '../ListRow';
import ChannelTile from './ChannelTile';

const ChannelRow = ({channel: {id, title, description, memberCount}}) => {
  const navigation = useNavigation();
  const conversation = useConversation(id);
  const joinConversation = useStore(
    'conversations',
    state => state.joinConversation,
  );
  const isOffline = useIsOffline();
  const isJoined = Boolean(conversation) && isActiveMember(conversation);
  const joinLabel = conversation ? 'Rejoin' : 'Join';

  const {runAction: openChannel, isPending} = useAsyncAction(
    async () => {
      if (!isJoined) {
        await joinConversation(id);
      }
      navigation.navigate('Thread', {conversationId: id});
    },
    {failureText: 'Couldn’t join the channel.'},
  );

  const label = isJoined ? 'Open' : joinLabel;
  return (
    <ListRow
      leading={<ChannelTile />}
      title={title}
      subtitle={joinDetails(formatCount(memberCount, 'member'), description)}
      action={
        <Chip
          label={label}
          aria-label={`${label} ${title}`}
          tone={isJoined ? 'neutral' : 'primary'}
          disabled={isPending || (isOffline && !isJoined)}
          className="px-2"
          onPress={() => openChannel()}
        />
      }
    />
  );
};

export default ChannelRow;
