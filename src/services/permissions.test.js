import {
  checkNotifications,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test('requests the platform’s microphone permission', async () => {
  await permissions.requestPermission('microphone');

  expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.MICROPHONE);
});

test('reports a blocked permission as refused', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);

  expect(await permissions.requestPermission('camera')).toBe(false);
});

test('reports a request without an Android activity as refused', async () => {
  request.mockRejectedValueOnce({code: 'E_INVALID_ACTIVITY'});

  expect(await permissions.requestPermission('microphone')).toBe(false);
});

test('checks notifications through their own API', async () => {
  checkNotifications.mockResolvedValueOnce({status: RESULTS.DENIED});

  expect(await permissions.checkPermission('notifications')).toBe(false);
});
