export const createNotificationStores = () => ({});
