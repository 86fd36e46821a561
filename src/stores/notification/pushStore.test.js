import {createPushService} from '../../services/notification/createPushService';
import {CHECKED_AT, MESSAGE, startStores} from './testing/startStores';

test('registers the push token', async () => {
  const app = await startStores();

  await app.synchronize();

  expect(app.api.notifications.setPushToken).toHaveBeenCalledWith(
    await createPushService(app.services).registerDevice(),
  );
});

test('shows what was missed', async () => {
  const app = await startStores();
  app.api.notifications.listMissed.mockResolvedValue({
    notifications: [MESSAGE],
  });

  await app.synchronize();

  expect(app.listAlerts()).toHaveLength(1);
});

test.each([
  [false, MESSAGE.occurredAt],
  [true, null],
])('with isActive %s, asks since %s', async (isActive, expectedSince) => {
  const app = await startStores({isActive});
  await app.synchronize();
  app.receiveNotification(MESSAGE);

  await app.synchronize();

  expect(app.api.notifications.listMissed).toHaveBeenLastCalledWith(
    expectedSince,
  );
});

test('does not skip the gap of a failed catch-up', async () => {
  const app = await startStores();
  await app.synchronize();
  app.api.notifications.listMissed.mockRejectedValueOnce(new Error('lost'));
  await expect(app.synchronize()).rejects.toThrow('lost');
  app.receiveNotification(MESSAGE);

  await app.synchronize();

  expect(app.api.notifications.listMissed).toHaveBeenLastCalledWith(CHECKED_AT);
});
