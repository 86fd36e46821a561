import {act, renderHook} from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import {ApiError} from '../../api/ApiError';
import {useSignInAction} from './useSignInAction';

test('removes the Retry toast of a failed attempt when the next one starts', async () => {
  const signIn = jest
    .fn()
    .mockRejectedValueOnce(new ApiError({code: 'network_error'}));
  const {result} = renderHook(() => useSignInAction(signIn));
  await act(result.current.runAction);
  const hideToast = jest.spyOn(Toast, 'hide');

  await act(result.current.runAction);

  expect(hideToast).toHaveBeenCalled();
});
