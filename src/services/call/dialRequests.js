import RNCallKeep from 'react-native-callkeep';
import {errorReporter} from '../errorReporter';

/** A press that launched the app is dropped when no user is signed in within this time. */
export const LAUNCH_REQUEST_TIMEOUT_MS = 10_000;

const takeQueuedStartActions = async () => {
  const events = await RNCallKeep.getInitialEvents();
  RNCallKeep.clearInitialEvents();
  return events
    .filter(({name}) => name === 'RNCallKeepDidReceiveStartCallAction')
    .map(({data}) => data);
};

/**
 * Reports a press on one of the app's calls in the iOS recents. Android has no such
 * event: its dialer calls the number itself. Create it while the bundle loads.
 */
export const createDialRequests = () => {
  const launchedAtMs = Date.now();

  return {
    /** onDial receives {handle, hasVideo}. Returns a function that unsubscribes. */
    subscribe: onDial => {
      // An action with a callUUID echoes a call that the app started.
      const handleStartAction = ({callUUID, handle, video}) => {
        if (!callUUID) {
          onDial({handle, hasVideo: video});
        }
      };
      const handleQueuedActions = actions => {
        if (Date.now() - launchedAtMs <= LAUNCH_REQUEST_TIMEOUT_MS) {
          actions.forEach(handleStartAction);
        }
      };

      const subscription = RNCallKeep.addEventListener(
        'didReceiveStartCallAction',
        handleStartAction,
      );
      takeQueuedStartActions()
        .then(handleQueuedActions)
        .catch(errorReporter.reportError);
      return () => subscription.remove();
    },
  };
};
