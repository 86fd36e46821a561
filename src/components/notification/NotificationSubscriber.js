import {useEffect} from 'react';
import {useStore} from '../../hooks/useRuntime';
import {navigationRef} from '../../navigation/navigationRef';
import {getTargetRoute} from '../../utils/notification/describeAlert';

/** Asks for notification permission, and opens the target of a pressed alert. Renders nothing. */
const NotificationSubscriber = () => {
  const openedTarget = useStore('push', state => state.openedTarget);
  const clearOpenedTarget = useStore('push', state => state.clearOpenedTarget);
  const requestPermission = useStore(
    'notificationDelivery',
    state => state.requestPermission,
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  useEffect(() => {
    if (openedTarget) {
      clearOpenedTarget();
      navigationRef.navigate(...getTargetRoute(openedTarget), {pop: true});
    }
  }, [openedTarget, clearOpenedTarget]);

  return null;
};

export default NotificationSubscriber;
