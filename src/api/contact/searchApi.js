/** @typedef {import('../schema').components['schemas']} Schemas */

export const createSearchApi = client => ({
  /** @returns {Promise<Schemas['SearchResults']>} */
  search: async (params, signal) =>
    (await client.get('/search', {params, signal})).data,

  /** @returns {Promise<Schemas['PartyHistoryPage']>} */
  listHistory: async (params, signal) =>
    (await client.get('/history', {params, signal})).data,
});
