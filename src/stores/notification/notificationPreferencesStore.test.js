import {startStores} from './testing/startStores';

test('reverts a preference that could not be saved', async () => {
  const {api, stores} = await startStores();
  const {getState} = stores.notificationPreferences;
  api.notifications.updatePreferences.mockRejectedValue(new Error('lost'));

  await expect(getState().setPreference('chats', false)).rejects.toThrow(
    'lost',
  );

  expect(getState().preferences.chats).toBe(true);
});
