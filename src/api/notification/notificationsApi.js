/** @typedef {import('../schema').components['schemas']} Schemas */

export const createNotificationsApi = client => ({
  setPushToken: async pushToken =>
    (await client.put('/me/push-token', {pushToken})).data,

  /** @returns {Promise<Schemas['NotificationList']>} */
  listMissed: async since =>
    (await client.get('/me/notifications', {params: {since}})).data,

  /** @returns {Promise<Schemas['NotificationPreferences']>} */
  getPreferences: async () =>
    (await client.get('/me/notification-preferences')).data,

  /**
   * @param {Schemas['NotificationPreferencesUpdate']} changes
   * @returns {Promise<Schemas['NotificationPreferences']>}
   */
  updatePreferences: async changes =>
    (await client.patch('/me/notification-preferences', changes)).data,
});
