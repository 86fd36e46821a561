/** @typedef {import('../schema').components['schemas']} Schemas */

export const createBlockListApi = client => ({
  /** @returns {Promise<Schemas['BlockEntryList']>} */
  listEntries: async () => (await client.get('/blocks')).data,

  /** @returns {Promise<Schemas['BlockEntry']>} */
  blockNumber: async number => (await client.post('/blocks', {number})).data,

  blockContact: async contactId =>
    (await client.put(`/contacts/${contactId}/block`)).data,

  deleteEntry: async entryId =>
    (await client.delete(`/blocks/${entryId}`)).data,

  /** @returns {Promise<Schemas['BlockedAttemptPage']>} */
  listAttempts: async cursor =>
    (await client.get('/blocked-attempts', {params: {cursor}})).data,
});
