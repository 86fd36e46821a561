import {screen, userEvent} from '@testing-library/react-native';
import {createStore} from 'zustand/vanilla';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import CallTransferScreen from './CallTransferScreen';

jest.useFakeTimers();

test('disables both kinds of transfer while offline', async () => {
  const context = createCallTestContext({isOnline: false});
  context.stores.contactGroups = createStore(() => ({groups: []}));
  context.stores.colleagues.setState({isLoaded: true});
  context.receiveCall({state: 'active'});
  renderWithContext(
    <CallTransferScreen route={{params: {callId: 'call-1'}}} />,
    context,
  );

  await userEvent.paste(screen.getByLabelText('Name or number'), '4155550134');
  await userEvent.press(screen.getByRole('button', {name: /555-0134/}));

  expect(screen.getByRole('button', {name: /^Transfer now/})).toBeDisabled();
  expect(screen.getByRole('button', {name: /^Ask first/})).toBeDisabled();
});
