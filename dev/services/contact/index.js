export const createContactServices = () => ({});
