import xor from 'lodash/xor';

export const isActiveMember = ({membership}) => membership.state === 'active';

export const isUnread = conversation =>
  isActiveMember(conversation) &&
  (conversation.membership.unreadCount > 0 ||
    conversation.membership.markedUnread);

/** Pinned first, then by last activity. */
export const compareConversations = (a, b) =>
  b.membership.pinned - a.membership.pinned ||
  Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt);

const countBadgeMessages = conversation => {
  const {muted, hasUnreadMention, unreadCount} = conversation.membership;
  const isCounted = isUnread(conversation) && (!muted || hasUnreadMention);
  return isCounted ? Math.max(unreadCount, 1) : 0;
};

/** The badge of the tab and the app. A muted chat counts only with a mention. */
export const selectUnreadTotal = ({conversationsById}) =>
  Object.values(conversationsById).reduce(
    (total, conversation) => total + countBadgeMessages(conversation),
    0,
  );

const MATCHERS_BY_FILTER = {
  all: isActiveMember,
  unread: isUnread,
  sms: conversation =>
    isActiveMember(conversation) && conversation.type === 'sms_group',
  channels: conversation =>
    isActiveMember(conversation) && conversation.type === 'channel',
  left: conversation => !isActiveMember(conversation),
};

/** Opening a direct chat or SMS thread creates it; that alone lists nothing. */
const isStarted = ({type, lastMessage, membership}) =>
  Boolean(lastMessage) ||
  type === 'group' ||
  type === 'channel' ||
  membership.state === 'left' ||
  membership.visibleAfterSequenceNumber > 0;

const withActivityAt = (conversation, time) =>
  Date.parse(time) > Date.parse(conversation.lastMessageAt)
    ? {...conversation, lastMessageAt: time}
    : conversation;

/** The time of each conversation's last failed outbox entry. */
export const selectFailureTimes = ({entries}) =>
  Object.fromEntries(
    Object.values(entries)
      .filter(({status}) => status === 'failed')
      .map(({conversationId, createdAt}) => [conversationId, createdAt]),
  );

/**
 * `unsentIds` names the conversations that have a draft or a queued message. A
 * failed message counts as activity, so that it is not hidden far down the list.
 */
export const listConversations = (
  {conversationsById, unsentIds, failureTimesById},
  filter,
) =>
  Object.values(conversationsById)
    .filter(MATCHERS_BY_FILTER[filter])
    .filter(
      conversation =>
        isStarted(conversation) || unsentIds.includes(conversation.id),
    )
    .map(conversation =>
      withActivityAt(conversation, failureTimesById[conversation.id]),
    )
    .sort(compareConversations);

export const hasExternalNumbers = ({type, externalNumbers}, numbers) =>
  type === 'sms_group' && xor(externalNumbers, numbers).length === 0;

/** The company number of the latest thread with exactly `numbers`, if any. */
export const findCompanyNumber = ({conversationsById}, numbers) =>
  Object.values(conversationsById)
    .filter(conversation => hasExternalNumbers(conversation, numbers))
    .sort(compareConversations)[0]?.companyNumber;
