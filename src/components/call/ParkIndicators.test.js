import {screen} from '@testing-library/react-native';
import {
  createCallTestContext,
  MEI,
} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import ParkIndicators from './ParkIndicators';

jest.useFakeTimers();

test('leaves out the slot in which the user is parked', () => {
  const context = createCallTestContext();
  context.socket.receiveFrame('park:update', {
    parkSlots: [
      {slot: 1, callId: 'call-1', party: {userId: context.userId}},
      {slot: 2, callId: 'call-2', party: MEI},
    ],
  });

  renderWithContext(<ParkIndicators />, context);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Pick up Mei Tanaka from slot 2',
  );
});
