import {useServices, useStore} from '../../hooks/useRuntime';
import Banner from '../Banner';

/** Warns while the system keeps notifications, or the background connection, from working. */
const NotificationPermissionBanner = ({className}) => {
  const {backgroundConnection, permissions} = useServices();
  const {isPermitted, isBatteryRestricted} = useStore(
    'notificationDelivery',
    state => state,
  );

  if (!isPermitted) {
    return (
      <Banner
        icon="notifications-off-outline"
        title="Notifications are off"
        message="You may miss calls."
        action={{label: 'Open Settings', onPress: permissions.openSettings}}
        className={className}
      />
    );
  }
  return (
    isBatteryRestricted && (
      <Banner
        icon="battery-half-outline"
        title="Battery saving can block calls"
        message="Set Ringwell to “Don’t optimize”."
        action={{
          label: 'Open Settings',
          onPress: backgroundConnection.openBatterySettings,
        }}
        className={className}
      />
    )
  );
};

export default NotificationPermissionBanner;
