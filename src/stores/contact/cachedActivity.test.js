import {createStore} from 'zustand/vanilla';
import {listCachedHistory} from './listCachedHistory';
import {searchCache} from './searchCache';

const DANA_NUMBER = '+12025550143';

const buildMessage = (id, body, day, overrides) => ({
  id,
  body,
  kind: 'text',
  senderId: 'mei',
  sentAt: `2027-01-0${day}T09:00:00Z`,
  ...overrides,
});

const STATE_BY_STORE = {
  colleagues: {colleaguesById: {}},
  contacts: {contacts: [], contactsByNumber: new Map()},
  callHistory: {
    records: [
      {
        id: 'call',
        remote: {e164: DANA_NUMBER},
        participants: [],
        startedAt: '2027-01-03T09:00:00Z',
      },
    ],
  },
  conversations: {
    conversationsById: {
      direct: {
        id: 'direct',
        type: 'direct',
        participantIds: ['ben', 'mei'],
        externalNumbers: [],
      },
      sms: {
        id: 'sms',
        type: 'sms_group',
        participantIds: ['ben'],
        externalNumbers: [DANA_NUMBER],
        lastMessage: buildMessage('text', 'About the invoice', 4, {
          senderId: DANA_NUMBER,
          isExternal: true,
        }),
      },
    },
  },
  messages: {
    restoreThread: async () => {},
    threadsById: {
      direct: {
        messages: [
          buildMessage('chat', 'Invoice sent', 1),
          buildMessage('file', undefined, 2, {
            kind: 'file',
            attachment: {name: 'invoice.pdf'},
          }),
          buildMessage('other', 'Lunch?', 2),
        ],
      },
    },
  },
};

const stores = Object.fromEntries(
  Object.entries(STATE_BY_STORE).map(([name, state]) => [
    name,
    createStore(() => state),
  ]),
);

test.each([
  [{}, ['text', 'file', 'chat']],
  [{type: 'files'}, ['file']],
  [{userId: 'mei'}, ['file', 'chat']],
  [{numbers: [DANA_NUMBER]}, ['text']],
  [{since: '2027-01-02T00:00:00Z', until: '2027-01-03T00:00:00Z'}, ['file']],
])(
  'searches cached messages with the filters %j',
  async (filters, expectedIds) => {
    const {messages} = await searchCache(stores, {
      query: 'invoice',
      ...filters,
    });

    expect(messages.items.map(({id}) => id)).toEqual(expectedIds);
  },
);

test('finds a cached call by its formatted number', async () => {
  expect(
    (await searchCache(stores, {query: '(202) 555-0143'})).calls.items,
  ).toHaveLength(1);
});

test('merges cached calls and texts with a number, newest first', async () => {
  const {items} = await listCachedHistory(stores, {numbers: [DANA_NUMBER]});

  expect(items.map(({call, message}) => (call ?? message).id)).toEqual([
    'text',
    'call',
  ]);
});
