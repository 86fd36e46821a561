import {createApi} from '../api/createApi';
import {createClient} from '../api/createClient';
import {createSocket} from '../api/createSocket';
import {createCache} from './createCache';
import {createUserStores} from './createUserStores';

/**
 * Creates everything that belongs to one signed-in user: client, socket, cache and stores.
 * A disposed scope cancels its requests, so none can leave with the next user's token.
 *
 * A store may define these actions, which the scope calls:
 * - hydrate(): reads the cache, before the first screen;
 * - synchronize(): catches up with the server, on each connect and resync;
 * - eraseFiles({keepOutbox}): deletes its files, at sign-out.
 */
export const createUserScope = ({session, services, userId}) => {
  const disposers = [];
  let isDisposed = false;

  const getCredentials = () => (isDisposed ? null : session.getState());
  const onSessionRejected = error =>
    !isDisposed && session.getState().expireSession(error);
  const api = createApi(createClient({getCredentials, onSessionRejected}));
  const socket = createSocket({getCredentials});
  const cache = createCache(services.storage, userId);
  const stores = createUserStores({
    api,
    socket,
    services,
    cache,
    userId,
    session,
    stores: {},
    onDispose: disposer => disposers.push(disposer),
  });

  const runStoreAction = async (store, actionName, argument) => {
    try {
      await store.getState()[actionName]?.(argument);
    } catch (error) {
      services.errorReporter.reportError(error);
    }
  };

  const runOnEveryStore = (actionName, argument) =>
    Promise.all(
      Object.values(stores).map(store =>
        runStoreAction(store, actionName, argument),
      ),
    );

  const synchronizeStores = () => runOnEveryStore('synchronize');
  // A WebSocket hides the status of a refused handshake; an HTTP request reveals a 401 or 402.
  const refreshUser = () => runStoreAction(session, 'refreshUser');

  socket.subscribe('socket:open', synchronizeStores);
  socket.subscribe('resync', synchronizeStores);
  socket.subscribe('socket:open', refreshUser);
  socket.subscribe('socket:close', refreshUser);

  return {
    api,
    stores,

    start: async () => {
      await runOnEveryStore('hydrate');
      stores.connection.getState().startConnection();
    },

    dispose: async ({keepOutbox}) => {
      isDisposed = true;
      socket.removeSubscriptions();
      disposers.forEach(disposer => disposer());
      await Promise.all([
        cache.eraseItems({keepOutbox}),
        runOnEveryStore('eraseFiles', {keepOutbox}),
        services.share.eraseExports(),
      ]);
    },
  };
};
