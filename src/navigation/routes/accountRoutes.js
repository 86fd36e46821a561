import PreferencesScreen from '../../screens/account/PreferencesScreen';
import SignInScreen from '../../screens/account/SignInScreen';

export const preferencesTab = {
  name: 'Settings',
  icon: 'settings',
  component: PreferencesScreen,
};

export const accountRoutes = [];

export const signedOutRoutes = [{name: 'SignIn', component: SignInScreen}];
