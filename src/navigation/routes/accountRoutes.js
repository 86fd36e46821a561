import DevicesScreen from '../../screens/account/DevicesScreen';
import ForgotPasswordScreen from '../../screens/account/ForgotPasswordScreen';
import PreferencesScreen from '../../screens/account/PreferencesScreen';
import ScanQrScreen from '../../screens/account/ScanQrScreen';
import ServerAddressScreen from '../../screens/account/ServerAddressScreen';
import SignInCodeScreen from '../../screens/account/SignInCodeScreen';
import SignInScreen from '../../screens/account/SignInScreen';

export const preferencesTab = {
  name: 'Settings',
  icon: 'settings',
  component: PreferencesScreen,
};

export const accountRoutes = [
  {name: 'SignInCode', component: SignInCodeScreen},
  {name: 'Devices', component: DevicesScreen},
];

export const signedOutRoutes = [
  {name: 'SignIn', component: SignInScreen},
  {name: 'ForgotPassword', component: ForgotPasswordScreen},
  {name: 'ScanQr', component: ScanQrScreen},
  {name: 'ServerAddress', component: ServerAddressScreen},
];
