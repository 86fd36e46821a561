const createTokenStorage = key => ({
  readToken: async () => localStorage.getItem(key),
  writeToken: async token => localStorage.setItem(key, token),
  removeToken: async () => localStorage.removeItem(key),
});

export const createAccountServices = ({phoneId}) => ({
  tokenStorage: createTokenStorage(`token:${phoneId}`),
});
