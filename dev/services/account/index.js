import {qrScanner} from './qrScanner';
import {createSingleSignOn} from './singleSignOn';

const createTokenStorage = key => ({
  readToken: async () => localStorage.getItem(key),
  writeToken: async token => localStorage.setItem(key, token),
  removeToken: async () => localStorage.removeItem(key),
  readPendingSignOuts: async () =>
    JSON.parse(localStorage.getItem(`${key}:signOuts`)) ?? [],
  writePendingSignOuts: async signOuts =>
    localStorage.setItem(`${key}:signOuts`, JSON.stringify(signOuts)),
});

export const createAccountServices = ({phoneId, serverUrl}) => ({
  device: {platform: 'android', name: 'Browser preview'},
  qrScanner,
  singleSignOn: createSingleSignOn(serverUrl),
  tokenStorage: createTokenStorage(`token:${phoneId}`),
});
