import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

const PHONE_INSETS = {top: 47, right: 0, bottom: 30, left: 0};

/** Reports a phone's status bar and home bar, which a browser does not have. */
const PhoneInsetsProvider = ({children}) => (
  <SafeAreaProvider>
    <SafeAreaInsetsContext value={PHONE_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  </SafeAreaProvider>
);

export default PhoneInsetsProvider;
