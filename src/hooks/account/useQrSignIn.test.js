import {act, renderHook} from '@testing-library/react-native';
import {ApiError} from '../../api/ApiError';
import {createTestContext} from '../../testing/createTestContext';
import {useQrSignIn} from './useQrSignIn';
import {RuntimeContext} from '../useRuntime';

/** Scans one code at each of the delays while sign-in fails with code, and returns the request count. */
const countRequests = async (code, delaysMs) => {
  const context = createTestContext();
  const signInWithQrText = jest.fn().mockRejectedValue(new ApiError({code}));
  context.session.setState({signInWithQrText});
  const {result} = renderHook(useQrSignIn, {
    wrapper: props => <RuntimeContext value={context} {...props} />,
  });
  for (const delayMs of delaysMs) {
    jest.advanceTimersByTime(delayMs);
    await act(async () => result.current.submitScan('text'));
  }
  return signInWithQrText.mock.calls.length;
};

beforeEach(() => jest.useFakeTimers());

test('sends a refused code once while it stays in view', async () => {
  expect(await countRequests('invalid_code', [0, 100, 60_000])).toBe(1);
});

test('sends a code again some time after a network failure', async () => {
  expect(await countRequests('network_error', [0, 100, 60_000])).toBe(2);
});
