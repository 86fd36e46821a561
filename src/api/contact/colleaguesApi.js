/** @typedef {import('../schema').components['schemas']} Schemas */

export const createColleaguesApi = client => ({
  /** @returns {Promise<Schemas['ColleagueList']>} */
  listColleagues: async () => (await client.get('/colleagues')).data,

  /** @returns {Promise<Schemas['PresenceList']>} */
  listPresence: async () => (await client.get('/presence')).data,
});
