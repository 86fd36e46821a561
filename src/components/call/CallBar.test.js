import {screen} from '@testing-library/react-native';
import {createConnectedCall} from '../../stores/call/testing/createConnectedCall';
import {renderWithContext} from '../../testing/renderWithContext';
import CallBar from './CallBar';

jest.useFakeTimers();

test('shows that a minimized call is reconnecting', async () => {
  const context = await createConnectedCall();
  context.peerConnection.changeState('disconnected');

  renderWithContext(<CallBar />, context);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});
