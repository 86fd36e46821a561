export const createCallStores = () => ({});
