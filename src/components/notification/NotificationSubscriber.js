const NotificationSubscriber = () => null;

export default NotificationSubscriber;
