import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  check.mockResolvedValue(RESULTS.DENIED);
});

test('does not prompt for a granted permission', async () => {
  check.mockResolvedValueOnce(RESULTS.GRANTED);

  await permissions.requestPermission('microphone');

  expect(request).not.toHaveBeenCalled();
});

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

test('starts a second request only after the first one resolves', async () => {
  const events = [];
  const recordRequest = async permission => {
    events.push(`start ${permission}`);
    await Promise.resolve();
    events.push(`end ${permission}`);
  };
  request
    .mockImplementationOnce(recordRequest)
    .mockImplementationOnce(recordRequest);

  await Promise.all([
    permissions.requestPermission('microphone'),
    permissions.requestPermission('camera'),
  ]);

  expect(events).toEqual([
    `start ${PERMISSIONS.IOS.MICROPHONE}`,
    `end ${PERMISSIONS.IOS.MICROPHONE}`,
    `start ${PERMISSIONS.IOS.CAMERA}`,
    `end ${PERMISSIONS.IOS.CAMERA}`,
  ]);
});

test('checks notifications through their own API', async () => {
  checkNotifications.mockResolvedValueOnce({status: RESULTS.DENIED});

  expect(await permissions.checkPermission('notifications')).toBe(false);
});
