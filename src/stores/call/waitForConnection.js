/** Resolves when the connection store is online, or after timeoutMs. */
export const waitForConnection = (connection, timeoutMs) =>
  new Promise(resolve => {
    if (connection.getState().status === 'online') {
      resolve();
      return;
    }
    const finishWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = connection.subscribe(
      ({status}) => status === 'online' && finishWaiting(),
    );
  });
