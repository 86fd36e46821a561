/** @typedef {import('../schema').components['schemas']} Schemas */

export const createTranscriptsApi = client => ({
  /** @returns {Promise<Schemas['Transcript']>} */
  getTranscript: callId =>
    client.get(`/calls/${callId}/transcript`).then(response => response.data),
});
