import {createSerialQueue} from '../../utils/createSerialQueue';

/**
 * Revokes sessions on the server. Each {serverUrl, token}, where token is a sign-out token, is
 * stored until the server confirms, and is sent again when the network or the app returns.
 */
export const createSignOutQueue = ({sessionApi, services}) => {
  const {appState, connectivity, errorReporter, tokenStorage} = services;
  const enqueueOperation = createSerialQueue();

  // Each update reads what the previous one wrote.
  const updatePending = update =>
    enqueueOperation(async () => {
      const pending = await tokenStorage.readPendingSignOuts();
      await tokenStorage.writePendingSignOuts(update(pending));
    }).catch(errorReporter.reportError);

  const sendSignOut = async credentials => {
    await sessionApi.signOut(credentials).catch(error => {
      // unauthorized means that the session has already ended.
      if (error.code !== 'unauthorized') {
        throw error;
      }
    });
    await updatePending(pending =>
      pending.filter(({token}) => token !== credentials.token),
    );
  };

  const retryPending = () =>
    enqueueOperation(tokenStorage.readPendingSignOuts)
      .then(pending => Promise.all(pending.map(sendSignOut)))
      .catch(errorReporter.reportError);

  appState.subscribe(isActive => isActive && retryPending());
  connectivity.subscribe(({isConnected}) => isConnected && retryPending());

  return {
    /** Resolves once credentials are stored, without waiting for the server. */
    enqueueSignOut: credentials => {
      const storing = updatePending(pending => [...pending, credentials]);
      sendSignOut(credentials).catch(errorReporter.reportError);
      return storing;
    },
  };
};
