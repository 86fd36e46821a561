import {screen} from '@testing-library/react-native';
import {
  createCallTestContext,
  createSnapshot,
} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import CallTopBar from './CallTopBar';

jest.useFakeTimers();

test('shows Offline before the media connection reports a loss', () => {
  renderWithContext(
    <CallTopBar call={createSnapshot({state: 'active'})} />,
    createCallTestContext({isOnline: false}),
  );

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
