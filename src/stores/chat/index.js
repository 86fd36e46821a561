export const createChatStores = () => ({});
