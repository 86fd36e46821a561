import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import CallEventSubscriber from '../components/call/CallEventSubscriber';
import NotificationSubscriber from '../components/notification/NotificationSubscriber';
import {useColors, useScheme} from '../hooks/useColors';
import {StoresContext, useServices, useSession} from '../hooks/useRuntime';
import {navigationRef} from './navigationRef';
import {accountRoutes, signedOutRoutes} from './routes/accountRoutes';
import {callRoutes} from './routes/callRoutes';
import {chatRoutes} from './routes/chatRoutes';
import {contactRoutes} from './routes/contactRoutes';
import {notificationRoutes} from './routes/notificationRoutes';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

const SIGNED_IN_ROUTES = [
  {name: 'Tabs', component: TabNavigator},
  ...chatRoutes,
  ...callRoutes,
  ...contactRoutes,
  ...accountRoutes,
  ...notificationRoutes,
];

// Without flex, a card grows to its content and a list mounts every row.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

const useNavigationTheme = () => {
  const colors = useColors();
  const scheme = useScheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: colors.link,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
      },
    }),
    [colors, scheme],
  );
};

const StackContainer = ({routes, stackOptions, children}) => {
  const {launchScreen} = useServices();
  const [isReady, setIsReady] = useState(false);

  const handleReady = () => {
    setIsReady(true);
    launchScreen.hide();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}
      onReady={handleReady}>
      <Stack.Navigator screenOptions={{...SCREEN_OPTIONS, ...stackOptions}}>
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
};

/** Shows the signed-out or the signed-in stack. The launch screen stays until one is ready. */
const RootNavigator = ({stackOptions}) => {
  const isRestoring = useSession(state => state.status === 'restoring');
  const stores = useSession(state => state.stores);

  if (isRestoring) {
    return null;
  }
  if (!stores) {
    return (
      <StackContainer routes={signedOutRoutes} stackOptions={stackOptions} />
    );
  }
  return (
    <StoresContext value={stores}>
      <StackContainer routes={SIGNED_IN_ROUTES} stackOptions={stackOptions}>
        <CallEventSubscriber />
        <NotificationSubscriber />
      </StackContainer>
    </StoresContext>
  );
};

export default RootNavigator;
