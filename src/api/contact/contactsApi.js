/** @typedef {import('../schema').components['schemas']} Schemas */

const IMPORT_TIMEOUT_MS = 5 * 60 * 1000;

export const createContactsApi = client => ({
  /** @returns {Promise<Schemas['ContactChanges']>} */
  listChanges: async afterRevision =>
    (await client.get('/contacts', {params: {afterRevision}})).data,

  /** @param {Schemas['CreateContactRequest']} request */
  createContact: async request =>
    (await client.post('/contacts', request)).data,

  /** @param {Schemas['UpdateContactRequest']} changes */
  updateContact: async (contactId, changes) =>
    (await client.patch(`/contacts/${contactId}`, changes)).data,

  deleteContact: async contactId =>
    (await client.delete(`/contacts/${contactId}`)).data,

  /** @returns {Promise<Schemas['Contact']>} */
  setShares: async (contactId, userIds) =>
    (await client.put(`/contacts/${contactId}/shares`, {userIds})).data,

  /** @returns {Promise<Schemas['Contact']>} */
  publishContact: async contactId =>
    (await client.put(`/contacts/${contactId}/publication`)).data,

  /** @returns {Promise<Schemas['ContactExport']>} */
  exportContact: async contactId =>
    (await client.get(`/contacts/${contactId}/vcard`)).data,

  /** @returns {Promise<Schemas['ContactImportResult']>} */
  importContacts: async filePart => {
    const form = new FormData();
    form.append('file', filePart);
    const options = {
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: IMPORT_TIMEOUT_MS,
    };
    return (await client.post('/contact-imports', form, options)).data;
  },
});
