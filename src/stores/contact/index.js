export const createContactStores = () => ({});
