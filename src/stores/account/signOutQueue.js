/**
 * Revokes sessions on the server. Each {serverUrl, token}, where token is a sign-out token, is
 * stored until the server confirms, and is sent again when the network or the app returns.
 */
export const createSignOutQueue = ({sessionApi, services}) => {
  const {appState, connectivity, errorReporter, tokenStorage} = services;
  let lastUpdate = Promise.resolve();

  // Each update reads what the previous one wrote.
  const updatePending = update => {
    lastUpdate = lastUpdate
      .then(tokenStorage.readPendingSignOuts)
      .then(pending => tokenStorage.writePendingSignOuts(update(pending)))
      .catch(errorReporter.reportError);
    return lastUpdate;
  };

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
    lastUpdate
      .then(tokenStorage.readPendingSignOuts)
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
