import {listConversations} from './conversationSelectors';

const createConversation = (id, day, fields) => ({
  id,
  type: 'direct',
  lastMessage: {},
  lastMessageAt: `2027-01-0${day}T09:00:00Z`,
  membership: {state: 'active', pinned: false},
  ...fields,
});

const listIds = (conversations, data) =>
  listConversations(
    {
      conversationsById: Object.fromEntries(
        conversations.map(conversation => [conversation.id, conversation]),
      ),
      unsentIds: [],
      failureTimesById: {},
      ...data,
    },
    'all',
  ).map(({id}) => id);

const OLDER = createConversation('older', 2);
const NEWER = createConversation('newer', 3);
const UNSTARTED = createConversation('unstarted', 4, {lastMessage: undefined});

test('lists pinned chats first, then by last activity', () => {
  const pinned = createConversation('pinned', 1, {
    membership: {state: 'active', pinned: true},
  });

  expect(listIds([OLDER, NEWER, pinned])).toEqual(['pinned', 'newer', 'older']);
});

test('counts a failed message as activity', () => {
  const failureTimesById = {older: '2027-01-04T09:00:00Z'};

  expect(listIds([OLDER, NEWER], {failureTimesById})).toEqual([
    'older',
    'newer',
  ]);
});

test('omits a direct chat that was only opened', () => {
  expect(listIds([UNSTARTED])).toEqual([]);
});

test('lists a direct chat that has only a draft', () => {
  expect(listIds([UNSTARTED], {unsentIds: ['unstarted']})).toEqual([
    'unstarted',
  ]);
});
