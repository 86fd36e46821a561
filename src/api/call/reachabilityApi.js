/** @typedef {import('../schema').components['schemas']} Schemas */

const getData = response => response.data;

export const createReachabilityApi = client => ({
  /** @returns {Promise<Schemas['Reachability']>} */
  getReachability: () => client.get('/me/reachability').then(getData),

  /**
   * @param {Schemas['UpdateReachabilityRequest']} changes
   * @returns {Promise<Schemas['Reachability']>}
   */
  updateReachability: changes =>
    client.patch('/me/reachability', changes).then(getData),

  /** @returns {Promise<Schemas['MobileVerification']>} */
  verifyMobile: number => client.post('/me/mobile', {number}).then(getData),

  /** @returns {Promise<Schemas['Reachability']>} */
  deleteMobile: () => client.delete('/me/mobile').then(getData),

  getGreetingPath: () => '/me/greeting',

  /** @returns {Promise<Schemas['CallSnapshot']>} */
  recordGreeting: newCallId =>
    client.post('/me/greeting', {id: newCallId}).then(getData),

  deleteGreeting: () => client.delete('/me/greeting').then(getData),
});
