import './theme/global.css';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import ToastHost from './components/ToastHost';
import {RuntimeContext} from './hooks/useRuntime';
import RootNavigator from './navigation/RootNavigator';
import ThemeScope from './theme/ThemeScope';

const App = ({runtime, InsetsProvider = SafeAreaProvider, stackOptions}) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <KeyboardProvider>
          <RuntimeContext value={runtime}>
            <ThemeScope scheme={scheme}>
              <RootNavigator stackOptions={stackOptions} />
              <ToastHost />
            </ThemeScope>
          </RuntimeContext>
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
};

export default App;
