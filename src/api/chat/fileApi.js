/** @typedef {import('../schema').components['schemas']} Schemas */

export const createFileApi = client => ({
  /**
   * Has no timeout: the caller aborts a stalled upload through `signal`.
   * @returns {Promise<Schemas['Attachment']>}
   */
  uploadFile: async ({part, name, signal, onProgress}) => {
    const form = new FormData();
    form.append('file', part);
    const response = await client.post('/files', form, {
      params: {name},
      headers: {'Content-Type': 'multipart/form-data'},
      timeout: 0,
      signal,
      onUploadProgress: ({progress = 0}) => onProgress(progress),
    });
    return response.data;
  },
});
