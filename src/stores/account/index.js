export const createAccountStores = () => ({});
