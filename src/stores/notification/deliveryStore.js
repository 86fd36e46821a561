import {createStore} from 'zustand/vanilla';

/**
 * Tracks what the system allows: isPermitted for notifications, and isBatteryRestricted for the
 * background connection, which runs from the first screen until sign-out.
 */
export const createDeliveryStore = ({services, onDispose}) =>
  createStore(set => {
    const {appState, backgroundConnection, errorReporter, permissions} =
      services;
    let isDisposed = false;

    const refreshStatus = async queryPermission => {
      set({
        isPermitted: await queryPermission('notifications'),
        isBatteryRestricted: await backgroundConnection.checkIsRestricted(),
      });
      if (appState.isActive() && !isDisposed) {
        await backgroundConnection.start();
      }
    };

    onDispose(
      appState.subscribe(
        isActive =>
          isActive &&
          refreshStatus(permissions.checkPermission).catch(
            errorReporter.reportError,
          ),
      ),
    );
    onDispose(() => {
      isDisposed = true;
      backgroundConnection.stop().catch(errorReporter.reportError);
    });

    return {
      isPermitted: true,
      isBatteryRestricted: false,

      /** Shows the system's prompt if the user has not answered it yet, so it needs a screen. */
      requestPermission: () =>
        refreshStatus(permissions.requestPermission).catch(
          errorReporter.reportError,
        ),
    };
  });
