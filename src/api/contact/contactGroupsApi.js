/** @typedef {import('../schema').components['schemas']} Schemas */

export const createContactGroupsApi = client => ({
  /** @returns {Promise<Schemas['ContactGroupList']>} */
  listGroups: async () => (await client.get('/contact-groups')).data,

  /** @param {Schemas['CreateContactGroupRequest']} request */
  createGroup: async request =>
    (await client.post('/contact-groups', request)).data,

  /** @param {Schemas['UpdateContactGroupRequest']} changes */
  updateGroup: async (groupId, changes) =>
    (await client.patch(`/contact-groups/${groupId}`, changes)).data,

  deleteGroup: async groupId =>
    (await client.delete(`/contact-groups/${groupId}`)).data,
});
