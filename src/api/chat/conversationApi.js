/** @typedef {import('../schema').components['schemas']} Schemas */

const getPath = conversationId => `/conversations/${conversationId}`;

export const createConversationApi = client => ({
  /** @returns {Promise<Schemas['ConversationPage']>} */
  listConversations: async params =>
    (await client.get('/conversations', {params})).data,

  /** @returns {Promise<Schemas['Conversation']>} */
  getConversation: async conversationId =>
    (await client.get(getPath(conversationId))).data,

  /** @returns {Promise<Schemas['Conversation']>} */
  openDirectChat: async userId =>
    (await client.post('/conversations/direct', {userId})).data,

  /** @param {Schemas['CreateGroupConversationRequest']} request */
  createGroup: async request =>
    (await client.post('/conversations/group', request)).data,

  /** @param {Schemas['OpenSmsConversationRequest']} request */
  openSmsThread: async request =>
    (await client.post('/conversations/sms', request)).data,

  /** @param {Schemas['UpdateConversationRequest']} changes */
  updateConversation: async (conversationId, changes) =>
    (await client.patch(getPath(conversationId), changes)).data,

  /** @param {Schemas['UpdateMembershipRequest']} changes */
  updateMembership: async (conversationId, changes) =>
    (await client.patch(`${getPath(conversationId)}/membership`, changes)).data,

  /** @returns {Promise<Schemas['MembershipList']>} */
  markAllRead: async cursors =>
    (await client.post('/conversations/read-all', {cursors})).data,

  joinConversation: async conversationId =>
    (await client.post(`${getPath(conversationId)}/join`)).data,

  leaveConversation: async conversationId =>
    (await client.post(`${getPath(conversationId)}/leave`)).data,

  /** @returns {Promise<Schemas['ConversationMemberList']>} */
  listMembers: async conversationId =>
    (await client.get(`${getPath(conversationId)}/members`)).data,

  addMembers: async (conversationId, userIds) =>
    (await client.post(`${getPath(conversationId)}/members`, {userIds})).data,

  removeMember: async (conversationId, userId) =>
    (await client.delete(`${getPath(conversationId)}/members/${userId}`)).data,
});
