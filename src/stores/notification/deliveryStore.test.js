import {startStores} from './testing/startStores';

test('starts also when notifications are refused', async () => {
  const {services, stores} = await startStores({isActive: true});
  services.permissions.requestPermission.mockResolvedValue(false);

  await stores.notificationDelivery.getState().requestPermission();

  expect(services.backgroundConnection.start).toHaveBeenCalled();
});

test('stops at sign-out', async () => {
  const app = await startStores();

  app.dispose();

  expect(app.services.backgroundConnection.stop).toHaveBeenCalled();
});
