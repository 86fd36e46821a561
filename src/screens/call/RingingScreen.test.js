import {screen} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import RingingScreen from './RingingScreen';

jest.useFakeTimers();

test('says that the phone is offline', () => {
  const context = createCallTestContext({isOnline: false});
  context.receiveCall();

  renderWithContext(<RingingScreen />, context);

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
});
