export const createCallApis = () => ({});
