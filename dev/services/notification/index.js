export const createNotificationServices = () => ({});
