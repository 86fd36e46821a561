import NotificationsScreen from '../../screens/notification/NotificationsScreen';

export const notificationRoutes = [
  {name: 'Notifications', component: NotificationsScreen},
];
