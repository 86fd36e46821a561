/** @typedef {import('../schema').components['schemas']} Schemas */

export const createMessageApi = client => {
  const getList = async (conversationId, name, params) =>
    (await client.get(`/conversations/${conversationId}/${name}`, {params}))
      .data;

  return {
    /** @returns {Promise<Schemas['MessagePage']>} */
    listMessages: (conversationId, position) =>
      getList(conversationId, 'messages', position),

    /** @returns {Promise<Schemas['MessageChanges']>} */
    listChanges: (conversationId, afterRevision) =>
      getList(conversationId, 'changes', {afterRevision}),

    /** @returns {Promise<Schemas['AttachmentMessagePage']>} */
    listAttachments: (conversationId, params) =>
      getList(conversationId, 'attachments', params),

    /** @returns {Promise<Schemas['Message']>} */
    getMessage: async messageId =>
      (await client.get(`/messages/${messageId}`)).data,

    /** @param {Schemas['EditMessageRequest']} request */
    editMessage: async (messageId, request) =>
      (await client.patch(`/messages/${messageId}`, request)).data,

    deleteMessage: async messageId =>
      (await client.delete(`/messages/${messageId}`)).data,

    /** @param {Schemas['SetReactionRequest']} request */
    setReaction: async (messageId, request) =>
      (await client.put(`/messages/${messageId}/reaction`, request)).data,

    resendText: async messageId =>
      (await client.post(`/messages/${messageId}/resend`)).data,
  };
};
