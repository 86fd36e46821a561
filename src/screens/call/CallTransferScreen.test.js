import {screen, userEvent} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';
import {
  createCallTestContext,
  createNetworkError,
  MEI,
} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import CallTransferScreen from './CallTransferScreen';

jest.useFakeTimers();

const createContextWithCall = options => {
  const context = createCallTestContext(options);
  context.stores.contactGroups = createStore(() => ({groups: []}));
  context.stores.colleagues.setState({isLoaded: true});
  context.receiveCall({state: 'active'});
  return context;
};

const renderScreen = context =>
  renderWithContext(
    <CallTransferScreen route={{params: {callId: 'call-1'}}} />,
    context,
  );

test('disables both kinds of transfer while offline', async () => {
  renderScreen(createContextWithCall({isOnline: false}));

  await userEvent.paste(screen.getByLabelText('Name or number'), '4155550134');
  await userEvent.press(screen.getByRole('button', {name: /555-0134/}));

  expect(screen.getByRole('button', {name: /^Transfer now/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^Ask first/})).toBeDisabled();
});

test('offers a held call when there is nobody else to choose', () => {
  const context = createContextWithCall();
  context.receiveCall({
    id: 'call-2',
    state: 'held',
    participants: [
      {id: 'call-2', party: {}},
      {id: 'other', party: MEI},
    ],
  });

  renderScreen(context);

  expect(
    screen.getByRole('button', {name: `Connect to ${MEI.name}`}),
  ).toBeOnTheScreen();
});

test('says that colleagues failed to load above a typed number', async () => {
  const context = createContextWithCall();
  context.stores.colleagues.setState({
    isLoaded: false,
    error: createNetworkError(),
  });
  renderScreen(context);

  await userEvent.paste(screen.getByLabelText('Name or number'), '4155550134');

  expect(screen.getByText('Couldn’t load colleagues')).toBeOnTheScreen();
});
