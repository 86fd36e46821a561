import {isUnread} from '../../../stores/chat/conversationSelectors';

/** The read, pin and mute toggles of a conversation, for swipes and sheets. */
export const getMembershipToggles = (conversation, conversationsStore) => {
  const {
    id,
    membership: {pinned, muted},
  } = conversation;
  const {markRead, markUnread, setPinned, setMuted} =
    conversationsStore.getState();
  return {
    read: isUnread(conversation)
      ? {
          label: 'Mark as read',
          shortLabel: 'Read',
          icon: 'mail-open-outline',
          onPress: () => markRead(id),
        }
      : {
          label: 'Mark as unread',
          shortLabel: 'Unread',
          icon: 'mail-unread-outline',
          onPress: () => markUnread(id),
        },
    pin: {
      label: pinned ? 'Unpin' : 'Pin to top',
      shortLabel: pinned ? 'Unpin' : 'Pin',
      icon: 'pushpin',
      onPress: () => setPinned(id, !pinned),
    },
    mute: {
      label: muted ? 'Unmute' : 'Mute',
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: () => setMuted(id, !muted),
    },
  };
};
