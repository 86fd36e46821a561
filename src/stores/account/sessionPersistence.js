import {createCache} from '../createCache';

const USER_KEY = 'session:user';
const SIGN_OUT_TOKEN_KEY = 'session:signOutToken';
const SERVER_URL_KEY = 'session:serverUrl';
const LAST_USER_ID_KEY = 'session:lastUserId';

/**
 * Keeps the token in the keychain. The user, the server address and the sign-out token, which
 * can only end the session, are in ordinary storage.
 */
export const createSessionPersistence = services => {
  const {storage, tokenStorage} = services;

  const writeUser = user => storage.setItem(USER_KEY, JSON.stringify(user));

  const eraseSession = () =>
    Promise.all([
      tokenStorage.removeToken(),
      storage.removeMany([USER_KEY, SIGN_OUT_TOKEN_KEY]),
    ]);

  return {
    readServerUrl: () => storage.getItem(SERVER_URL_KEY),

    writeServerUrl: serverUrl => storage.setItem(SERVER_URL_KEY, serverUrl),

    /** Resolves to {token, signOutToken, user}, or to null when signed out. */
    readSession: async () => {
      const [token, signOutToken, userJson] = await Promise.all([
        tokenStorage.readToken(),
        storage.getItem(SIGN_OUT_TOKEN_KEY),
        storage.getItem(USER_KEY),
      ]);
      if (token && userJson) {
        return {token, signOutToken, user: JSON.parse(userJson)};
      }
      // The iOS keychain keeps a token when the app is uninstalled.
      await eraseSession();
      return null;
    },

    writeSession: ({token, signOutToken, user}) =>
      Promise.all([
        tokenStorage.writeToken(token),
        signOutToken && storage.setItem(SIGN_OUT_TOKEN_KEY, signOutToken),
        writeUser(user),
      ]),

    writeUser,

    eraseSession,

    /** Erases the outbox that a forced sign-out kept, unless it belongs to userId. */
    erasePreviousUser: async userId => {
      const lastUserId = await storage.getItem(LAST_USER_ID_KEY);
      if (lastUserId && lastUserId !== userId) {
        await createCache(storage, lastUserId).eraseItems({keepOutbox: false});
        await services.fileSystem.deleteOutboxFiles();
      }
      await storage.setItem(LAST_USER_ID_KEY, userId);
    },
  };
};
