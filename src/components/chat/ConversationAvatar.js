import {useViewer} from '../../hooks/chat/useViewer';
import {usePartyResolver} from '../../hooks/usePartyResolver';
import {listOtherUserIds} from '../../utils/chat/describeChat';
import Avatar from '../Avatar';
import PartyAvatar from '../contact/PartyAvatar';
import ChannelTile from './ChannelTile';

/** Shows the type: a presence dot, a group icon, a hash sign or an SMS badge. */
const ConversationAvatar = ({conversation, size = 50, hasBadge = true}) => {
  const {id, type, externalNumbers} = conversation;
  const {userId} = useViewer();
  const resolveParty = usePartyResolver();

  if (type === 'channel') {
    return <ChannelTile size={size} />;
  }
  if (type === 'group') {
    return <Avatar id={id} icon="people" size={size} />;
  }
  if (type === 'direct') {
    const [colleagueId] = listOtherUserIds(conversation, userId);
    return (
      <PartyAvatar userId={colleagueId} size={size} showsPresence={hasBadge} />
    );
  }
  const {name, avatarId, isKnown} = resolveParty({e164: externalNumbers[0]});
  return (
    <Avatar
      id={avatarId}
      name={name}
      icon={!isKnown && externalNumbers.length > 1 ? 'people' : undefined}
      size={size}
      badgeIcon={hasBadge ? 'chatbox' : undefined}
    />
  );
};

export default ConversationAvatar;
