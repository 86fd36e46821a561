export const createContactApis = () => ({});
