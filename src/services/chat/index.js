export const createChatServices = () => ({});
