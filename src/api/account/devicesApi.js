/** @typedef {import('../schema').components['schemas']} Schemas */

export const createDevicesApi = client => ({
  /** @returns {Promise<Schemas['SessionList']>} */
  listSessions: async () => (await client.get('/me/sessions')).data,

  revokeSession: async sessionId =>
    (await client.delete(`/me/sessions/${sessionId}`)).data,

  /** @returns {Promise<Schemas['SignInQRCode']>} */
  createQrCode: async () => (await client.post('/me/qr-code')).data,
});
