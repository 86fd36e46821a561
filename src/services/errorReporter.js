export const errorReporter = {
  /** Writes an error that no screen shows to the system log. Network failures are routine. */
  reportError: error => {
    if (!['network_error', 'cancelled'].includes(error.code)) {
      // eslint-disable-next-line no-console
      console.warn(error);
    }
  },
};
