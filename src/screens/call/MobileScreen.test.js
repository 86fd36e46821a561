import {screen} from '@testing-library/react-native';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import MobileScreen from './MobileScreen';

jest.useFakeTimers();

test('does not say to press 1 while it asks for the verification code', () => {
  const context = createCallTestContext();
  context.stores.reachability.setState({
    isLoaded: true,
    verification: {e164: '+14155550177', code: '590680'},
  });

  renderWithContext(<MobileScreen />, context);

  expect(screen.getByText('590680')).toBeOnTheScreen();
  expect(screen.queryByText(/press 1/)).toBeNull();
});
