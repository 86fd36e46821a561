import {buildFeedRows, findUnreadDivider} from './feedRows';

const createThread = (fieldsList, flags) => ({
  messages: fieldsList.map((fields, index) => ({
    id: `message-${index + 1}`,
    sequenceNumber: index + 1,
    senderId: 'mei',
    kind: 'text',
    sentAt: '2027-01-04T12:00:00',
    ...fields,
  })),
  ...flags,
});

const listFlags = (fieldsList, name) =>
  buildFeedRows(createThread(fieldsList)).map(row => row[name]);

test.each([
  ['another sender', {senderId: 'rosa'}],
  ['a pause of 5 minutes', {sentAt: '2027-01-04T12:05:00'}],
  ['an internal comment', {kind: 'comment'}],
  ['a failed message', {status: 'failed'}],
])('starts a group at %s', (description, fields) => {
  expect(listFlags([{}, {}, fields], 'startsGroup')).toEqual([
    true,
    false,
    true,
  ]);
});

test('starts a day at local midnight', () => {
  const times = [
    '2027-01-04T00:00:00',
    '2027-01-04T23:59:00',
    '2027-01-05T00:00:00',
  ];

  expect(
    listFlags(
      times.map(sentAt => ({sentAt})),
      'startsDay',
    ),
  ).toEqual([true, false, true]);
});

test('puts the images of one send in one row', () => {
  const rows = buildFeedRows(
    createThread([{albumId: 'a'}, {albumId: 'a'}, {albumId: 'b'}]),
  );

  expect(rows.map(row => row.messages.length)).toEqual([2, 1]);
});

test('keeps the key of a queued message once it is stored', () => {
  const thread = createThread([{clientId: 'client-1'}]);

  const [queuedRow] = buildFeedRows(createThread([]), [
    {...thread.messages[0], id: 'client-1'},
  ]);

  expect(buildFeedRows(thread)[0].key).toBe(queuedRow.key);
});

test('shows no queued message below a window in the middle of the history', () => {
  const queued = {...createThread([{}]).messages[0], clientId: 'client-1'};

  expect(
    buildFeedRows(createThread([{}], {hasNewer: true}), [queued]),
  ).toHaveLength(1);
});

test('puts the divider above the first unread message from someone else', () => {
  const rows = buildFeedRows(createThread([{}, {senderId: 'ben'}, {}, {}]));

  const divider = findUnreadDivider(
    {rows},
    {userId: 'ben', unreadCount: 2, lastReadSequenceNumber: 1},
  );

  expect(divider).toMatchObject({rowKey: 'message-3', label: '2 new messages'});
});
