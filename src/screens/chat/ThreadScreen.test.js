import {act, fireEvent, screen} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {createStore} from 'zustand/vanilla';
import {CONVERSATION_ID} from '../../stores/chat/testing/createFakeChatServer';
import {
  createTestPhone,
  flushPromises,
} from '../../stores/chat/testing/createTestPhone';
import {createContactStores} from '../../stores/contact';
import {renderWithContext} from '../../testing/renderWithContext';
import ThreadScreen from './ThreadScreen';

const mockRecordRender = jest.fn();

jest.useFakeTimers();
jest.mock('../../components/call/CallBar', () => () => null);

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));
// A Profiler reports a render of the row and of any component inside it.
jest.mock('../../components/chat/feed/MessageRow', () => {
  const {Profiler} = require('react');
  const {default: MessageRow} = jest.requireActual(
    '../../components/chat/feed/MessageRow',
  );
  return props => (
    <Profiler id={props.row.key} onRender={mockRecordRender}>
      <MessageRow {...props} />
    </Profiler>
  );
});

const SMS_THREAD = {
  type: 'sms_group',
  companyNumber: '+12125550100',
  externalNumbers: ['+12025550143'],
};

const renderThread = async ({conversationFields, capabilities} = {}) => {
  const phone = await createTestPhone({conversationFields});
  const {context} = phone;
  Object.assign(context.stores, createContactStores(context), {
    calls: createStore(() => ({callsById: {}})),
  });
  context.session.setState(({user}) => ({
    user: {...user, capabilities: {...user.capabilities, ...capabilities}},
  }));
  phone.server.appendMessages(5);
  await flushPromises();
  renderWithContext(
    <ThreadScreen route={{params: {conversationId: CONVERSATION_ID}}} />,
    context,
  );
  await act(flushPromises);
  return phone;
};

const typeText = (label, text) =>
  act(async () =>
    fireEvent.changeText(screen.getByPlaceholderText(label), text),
  );

test('a keystroke in the composer renders no message row', async () => {
  await renderThread();
  expect(mockRecordRender).toHaveBeenCalled();
  mockRecordRender.mockClear();

  await typeText('Message', 'H');
  await typeText('Message', 'Hi');

  expect(screen.getByDisplayValue('Hi')).toBeOnTheScreen();
  expect(mockRecordRender).not.toHaveBeenCalled();
});

test('opening a thread marks it read', async () => {
  const phone = await renderThread();

  expect(phone.server.getConversation().membership.unreadCount).toBe(0);
});

test('a message whose catch-up failed stays unread', async () => {
  const phone = await renderThread();
  phone.disconnect();
  phone.server.appendMessage({body: 'Missed'});

  await act(() => {
    phone.failNextRequest(phone.context.api.messages.listChanges);
    return phone.connect();
  });

  expect(phone.server.getConversation().membership.unreadCount).toBe(1);
});

test('each queued message says that it is sending', async () => {
  const phone = await renderThread();
  phone.disconnect();

  await act(async () => {
    phone.stores.outbox.getState().sendText(CONVERSATION_ID, 'First');
    phone.stores.outbox.getState().sendText(CONVERSATION_ID, 'Second');
    await flushPromises();
  });

  expect(screen.getAllByText('Sending…')).toHaveLength(2);
});

test('a text over 1,600 characters cannot be sent', async () => {
  await renderThread({conversationFields: SMS_THREAD});

  await typeText('Text message', 'a'.repeat(1601));

  expect(screen.getByText('1,601 / 1,600 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('an SMS thread says when texting is not set up', async () => {
  await renderThread({
    conversationFields: SMS_THREAD,
    capabilities: {sms: false},
  });

  expect(screen.getByText('Texting isn’t set up')).toBeOnTheScreen();
});

test('a group text without MMS says that texts go separately', async () => {
  await renderThread({
    conversationFields: {
      ...SMS_THREAD,
      externalNumbers: ['+12025550143', '+12025550144'],
    },
    capabilities: {mms: false},
  });

  expect(
    screen.getByText('Texts go to each person separately'),
  ).toBeOnTheScreen();
});

test('a thread with an alphanumeric sender offers no call', async () => {
  await renderThread({
    conversationFields: {...SMS_THREAD, externalNumbers: ['ACME']},
  });

  expect(screen.queryByRole('button', {name: 'Call ACME'})).toBeNull();
});

test('an SMS thread says that the replies of a blocked customer are hidden', async () => {
  const phone = await renderThread({conversationFields: SMS_THREAD});

  act(() =>
    phone.stores.blockList.setState({entriesByNumber: {'+12025550143': {}}}),
  );

  expect(screen.getByText('You blocked (202) 555-0143')).toBeOnTheScreen();
});

test('a screen reader opens a link through an action of its message', async () => {
  const phone = await renderThread();
  const {openUrl} = phone.context.services.linking;
  openUrl.mockResolvedValue();
  await act(async () => phone.server.appendMessage({body: 'example.com'}));

  fireEvent(screen.getByText('example.com'), 'accessibilityAction', {
    nativeEvent: {actionName: 'Open example.com'},
  });

  expect(openUrl).toHaveBeenCalledWith('https://example.com');
});

test('a tap on the microphone explains that it must be held', async () => {
  await renderThread();
  const showSpy = jest.spyOn(Toast, 'show');
  const button = screen.getByRole('button', {name: /^Hold to record/});

  await act(async () => {
    fireEvent(button, 'pressIn');
    fireEvent(button, 'pressOut');
  });

  expect(showSpy).toHaveBeenCalledWith(
    expect.objectContaining({text1: 'Hold the button to record, then let go.'}),
  );
});

test('a conversation that the server does not know offers no Retry', async () => {
  const {context} = await createTestPhone();
  context.api.conversations.getConversation.mockRejectedValue({
    code: 'conversation_not_found',
  });

  renderWithContext(
    <ThreadScreen route={{params: {conversationId: 'unknown'}}} />,
    context,
  );
  await act(flushPromises);

  expect(screen.getByText('Chat unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
