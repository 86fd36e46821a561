export const createNotificationApis = () => ({});
