import {screen, userEvent} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import DoNotDisturbBanner from './DoNotDisturbBanner';

jest.useFakeTimers();

test('turns do-not-disturb off', async () => {
  const updateReachability = jest.fn(async changes => changes);
  const context = createCallTestContext({
    api: {reachability: {updateReachability}},
  });
  context.socket.receiveFrame('reachability:update', {
    doNotDisturb: {isEnabled: true},
  });
  renderWithContext(<DoNotDisturbBanner />, context);

  await userEvent.press(screen.getByRole('button', {name: 'Turn off'}));

  expect(updateReachability).toHaveBeenCalledWith({
    doNotDisturb: {isEnabled: false},
  });
});
