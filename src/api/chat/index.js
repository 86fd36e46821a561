export const createChatApis = () => ({});
