import {createStore} from 'zustand/vanilla';
import {showErrorToast} from '../../utils/showToast';

const USER_KEY = 'session:user';

/** status is 'restoring', 'signedOut' or 'signedIn'. stores is null unless signed in. */
export const createSessionStore = ({
  api,
  services,
  defaultServerUrl,
  createScope,
}) =>
  createStore((set, get) => {
    const {storage, tokenStorage} = services;
    let scope = null;

    const openScope = async ({token, user}) => {
      set({token, user});
      scope = createScope(user.id);
      await scope.start();
      set({status: 'signedIn', stores: scope.stores});
    };

    const closeScope = async ({keepOutbox}) => {
      const closingScope = scope;
      scope = null;
      set({status: 'signedOut', stores: null, token: null});
      await Promise.all([
        closingScope?.dispose({keepOutbox}),
        tokenStorage.removeToken(),
        storage.removeItem(USER_KEY),
      ]);
    };

    return {
      status: 'restoring',
      serverUrl: defaultServerUrl,
      token: null,
      user: null,
      stores: null,

      restoreSession: async () => {
        const [token, userJson] = await Promise.all([
          tokenStorage.readToken(),
          storage.getItem(USER_KEY),
        ]);
        if (token && userJson) {
          await openScope({token, user: JSON.parse(userJson)});
        } else {
          set({status: 'signedOut'});
        }
      },

      signIn: async credentials => {
        const {token, user} = await api.sessionApi.signIn(credentials);
        await Promise.all([
          tokenStorage.writeToken(token),
          storage.setItem(USER_KEY, JSON.stringify(user)),
        ]);
        await openScope({token, user});
      },

      refreshUser: async () => set({user: await api.sessionApi.getUser()}),

      expireSession: async error => {
        if (get().token) {
          showErrorToast(error);
          await closeScope({keepOutbox: true});
        }
      },

      signOut: async () => {
        await api.sessionApi
          .signOut()
          .catch(services.errorReporter.reportError);
        await closeScope({keepOutbox: false});
      },
    };
  });
