export const createCallServices = () => ({});
