/** @typedef {import('../schema').components['schemas']} Schemas */

const getData = response => response.data;

export const createCallsApi = client => ({
  /**
   * @param {Schemas['StartCallRequest']} request
   * @returns {Promise<Schemas['CallSnapshot']>}
   */
  startCall: request => client.post('/calls', request).then(getData),

  /** @returns {Promise<Schemas['CallSnapshot']>} */
  answerCall: callId =>
    client.post(`/calls/${callId}/answer`, {}).then(getData),

  endCall: callId => client.post(`/calls/${callId}/end`).then(getData),

  /**
   * @param {Schemas['CallControlsRequest']} controls
   * @returns {Promise<Schemas['CallSnapshot']>}
   */
  updateControls: (callId, controls) =>
    client.patch(`/calls/${callId}/controls`, controls).then(getData),

  sendDigits: (callId, digits) =>
    client.post(`/calls/${callId}/digits`, {digits}).then(getData),

  /** @param {Schemas['TransferCallRequest']} request */
  transferCall: (callId, request) =>
    client.post(`/calls/${callId}/transfer`, request).then(getData),

  /** @returns {Promise<Schemas['ParkSlot']>} */
  parkCall: callId => client.post(`/calls/${callId}/park`).then(getData),

  /** @returns {Promise<Schemas['CallSnapshot']>} */
  retrieveParkedCall: (parkedCallId, newCallId) =>
    client
      .post(`/parked-calls/${parkedCallId}/retrieve`, {id: newCallId})
      .then(getData),

  /**
   * @param {Schemas['CallTarget'][]} targets
   * @returns {Promise<Schemas['CallSnapshot']>}
   */
  inviteParticipants: (callId, targets) =>
    client.post(`/calls/${callId}/participants`, {targets}).then(getData),

  removeParticipant: (callId, participantId) =>
    client
      .delete(`/calls/${callId}/participants/${participantId}`)
      .then(getData),

  /** @returns {Promise<Schemas['CallSnapshot']>} */
  mergeCalls: (callId, otherCallId) =>
    client.post(`/calls/${callId}/merge`, {otherCallId}).then(getData),

  endConference: callId =>
    client.post(`/calls/${callId}/end-for-all`).then(getData),

  /** @returns {Promise<Schemas['CallerContext']>} */
  getCallerContext: callId =>
    client.get(`/calls/${callId}/context`).then(getData),
});
