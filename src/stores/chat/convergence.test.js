import fc from 'fast-check';
import {CONVERSATION_ID} from './testing/createFakeChatServer';
import {createTestPhone, flushPromises} from './testing/createTestPhone';

jest.useFakeTimers();

const SEED = 20270104;
const RUN_COUNT = 300;
const DELETED_AT = '2027-01-04T10:00:00Z';

const pickItem = (items, number) => items[number % items.length];

const getMessages = phone => phone.stores.messages.getState();

const changeSomeMessage = (phone, number, changes) => {
  const message = pickItem(phone.server.listVisible(), number);
  return (
    message &&
    !message.deletedAt &&
    phone.server.changeMessage(message.id, changes)
  );
};

const takePacket = (phone, number) =>
  phone.inFlight.splice(number % phone.inFlight.length, 1)[0];

const deliverAll = async phone => {
  while (phone.inFlight.length > 0) {
    phone.inFlight.shift().deliver();
    await flushPromises();
  }
};

/** Each step takes a random number, which selects a message, packet or duration. */
const STEPS = {
  send: (phone, number) =>
    phone.sentIds.push(
      phone.stores.outbox.getState().sendText(CONVERSATION_ID, `Own ${number}`),
    ),
  receive: (phone, number) =>
    phone.server.appendMessage({body: `Other ${number}`}),
  receiveBurst: (phone, number) => phone.server.appendMessages(number % 230),
  receiveReply: (phone, number) =>
    phone.server.appendMessage({
      body: 'Reply',
      replyToMessageId: pickItem(phone.server.listVisible(), number)?.id,
    }),
  edit: (phone, number) =>
    changeSomeMessage(phone, number, {body: `Edited ${number}`}),
  delete: (phone, number) =>
    changeSomeMessage(phone, number, {body: undefined, deletedAt: DELETED_AT}),
  read: phone =>
    phone.stores.conversations.getState().markRead(CONVERSATION_ID),
  readElsewhere: (phone, number) =>
    phone.server.readThrough(
      pickItem(phone.server.listVisible(), number)?.sequenceNumber ?? 0,
    ),
  pageBack: phone => {
    getMessages(phone).retainThread(CONVERSATION_ID);
    getMessages(phone).loadOlder(CONVERSATION_ID);
  },
  pageForward: phone => {
    getMessages(phone).loadNewer(CONVERSATION_ID);
  },
  jump: (phone, number) => {
    getMessages(phone).loadAround(CONVERSATION_ID, {
      sequenceNumber: 1 + (number % 300),
    });
  },
  deliverAll,
  deliverOutOfOrder: (phone, number) => takePacket(phone, number)?.deliver(),
  duplicate: (phone, number) => pickItem(phone.inFlight, number)?.deliver(),
  drop: (phone, number) => takePacket(phone, number)?.drop?.(),
  disconnect: phone => phone.disconnect(),
  connect: phone => phone.connect(),
  restart: phone => {
    phone.disconnect();
    return phone.launch();
  },
  wait: (phone, number) => jest.advanceTimersByTimeAsync(number * 70),
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(1000)),
  {maxLength: 60, size: 'max'},
);

/** The network recovers, and the user retries what failed. */
const recoverPhone = async phone => {
  await phone.connect();
  await deliverAll(phone);
  const failedEntry = phone
    .listEntries()
    .findLast(({status}) => status === 'failed');
  if (failedEntry) {
    phone.stores.outbox.getState().retryEntry(failedEntry.clientId);
  }
  await deliverAll(phone);
};

const runSteps = async steps => {
  const phone = await createTestPhone();
  await jest.runOnlyPendingTimersAsync();
  Object.assign(phone, {isDelayed: true, sentIds: []});
  for (const [name, number] of steps) {
    await STEPS[name](phone, number);
    await flushPromises();
  }
  await recoverPhone(phone);
  phone.context.dispose();
  return phone;
};

const expectEqualWindow = phone => {
  const {messages, hasOlder, hasNewer} = phone.getThread();
  const expectedMessages = phone.server
    .listVisible()
    .filter(
      ({sequenceNumber}) =>
        !hasOlder || sequenceNumber >= messages[0].sequenceNumber,
    )
    .filter(
      ({sequenceNumber}) =>
        !hasNewer || sequenceNumber <= messages.at(-1).sequenceNumber,
    );
  expect(messages).toEqual(expectedMessages);
};

const expectEqualSummary = phone => {
  const {lastMessage, membership} = phone.server.getConversation();
  expect(phone.getConversation().lastMessage?.revision).toBe(
    lastMessage?.revision,
  );
  expect(phone.getConversation().membership.unreadCount).toBe(
    membership.unreadCount,
  );
};

const expectEachSentOnce = phone => {
  const storedIds = phone.server
    .listVisible()
    .flatMap(({clientId}) => clientId ?? []);
  expect(storedIds.sort()).toEqual(phone.sentIds.sort());
  expect(phone.listEntries()).toEqual([]);
};

test('converges on the server’s state after random sends, drops, duplicates and reconnects', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const phone = await runSteps(steps);

    expectEqualWindow(phone);
    expectEqualSummary(phone);
    expectEachSentOnce(phone);
  });

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
});
