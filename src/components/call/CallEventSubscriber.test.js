import {act} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {createCallTestContext} from '../../stores/call/testing/createCallTestContext';
import {renderWithContext} from '../../testing/renderWithContext';
import CallEventSubscriber from './CallEventSubscriber';

jest.useFakeTimers();
jest.mock('react-native-toast-message', () => ({
  show: jest.fn(),
  hide: jest.fn(),
}));
jest.mock('../../navigation/navigationRef', () => ({
  navigationRef: {
    getRootState: () => ({routes: []}),
    addListener: jest.fn(),
    dispatch: jest.fn(),
  },
}));

const renderDuringCall = () => {
  const context = createCallTestContext();
  context.receiveCall({state: 'active'});
  renderWithContext(<CallEventSubscriber />, context);
  return overrides => act(() => context.receiveCall(overrides));
};

test('says that a call was transferred', () => {
  const receiveCall = renderDuringCall();

  receiveCall({version: 2, state: 'ended', endReason: 'transferred'});

  expect(Toast.show.mock.lastCall[0].text1).toBe('Call transferred');
});

test('hides that notice when the call returns', () => {
  const receiveCall = renderDuringCall();
  receiveCall({version: 2, state: 'ended', endReason: 'transferred'});

  receiveCall({id: 'call-2', returnReason: 'transfer_failed'});

  expect(Toast.hide).toHaveBeenCalledTimes(1);
});
