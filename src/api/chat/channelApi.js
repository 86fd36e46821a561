/** @typedef {import('../schema').components['schemas']} Schemas */

export const createChannelApi = client => ({
  /** @returns {Promise<Schemas['ChannelList']>} */
  listChannels: async () => (await client.get('/channels')).data,

  /** @param {Schemas['CreateChannelRequest']} request */
  createChannel: async request =>
    (await client.post('/channels', request)).data,
});
