/** @typedef {import('../schema').components['schemas']} Schemas */

const getData = response => response.data;

export const createCallHistoryApi = client => ({
  /** @returns {Promise<Schemas['CallHistoryPage']>} */
  listCalls: ({before, limit}) =>
    client.get('/calls', {params: {before, limit}}).then(getData),

  /** @returns {Promise<Schemas['CallRecord']>} */
  getCall: callId => client.get(`/calls/${callId}`).then(getData),

  markMissedCallsSeen: () => client.post('/missed-calls/seen').then(getData),

  getVoicemailPath: callId => `/calls/${callId}/voicemail`,

  updateVoicemail: (callId, isHeard) =>
    client.patch(`/calls/${callId}/voicemail`, {isHeard}).then(getData),

  deleteVoicemail: callId =>
    client.delete(`/calls/${callId}/voicemail`).then(getData),
});
