import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useScheme} from '../hooks/useColors';
import {useStores} from '../hooks/useRuntime';
import ThemeScope from '../theme/ThemeScope';
import CallBar from './call/CallBar';
import ScreenHeader from './ScreenHeader';

// Leaves room for a field's error message and the button below it.
const KEYBOARD_CLEARANCE = 120;

const FocusedStatusBar = ({scheme}) =>
  useIsFocused() && (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );

const ScreenBody = ({isScrollable, bottomInset, children}) =>
  isScrollable ? (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={[
        styles.scrollContent,
        {paddingBottom: bottomInset},
      ]}>
      <View className="grow px-4 pb-4">{children}</View>
    </KeyboardAwareScrollView>
  ) : (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.body}>
      <View className="flex-1" style={{paddingBottom: bottomInset}}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );

/**
 * Wraps every screen: safe areas, status bar, call bar, header and keyboard avoidance.
 * A tab screen gets the large header, any other a Back button with title or headerContent.
 * A scrollable screen has the 16 pt margins. A call screen is dark and has no header or call bar.
 */
const ScreenContainer = ({
  title,
  headerContent,
  headerRight,
  isCallScreen = false,
  isDark = isCallScreen,
  hasHeader = !isCallScreen,
  isGrouped = false,
  isScrollable = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const inheritedScheme = useScheme();
  const scheme = isDark ? 'dark' : inheritedScheme;
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isSignedIn = useStores() !== null;

  const screen = (
    <View
      className={
        isGrouped ? 'flex-1 bg-grouped-background' : 'flex-1 bg-background'
      }
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <FocusedStatusBar scheme={scheme} />
      {isSignedIn && !isCallScreen && <CallBar />}
      {hasHeader && (
        <ScreenHeader
          title={title}
          isLarge={isTabScreen}
          content={headerContent}
          right={headerRight}
        />
      )}
      <ScreenBody
        isScrollable={isScrollable}
        bottomInset={isTabScreen ? 0 : insets.bottom}>
        {children}
      </ScreenBody>
    </View>
  );
  return isDark ? <ThemeScope scheme={scheme}>{screen}</ThemeScope> : screen;
};

const styles = StyleSheet.create({
  body: {flex: 1},
  scrollContent: {flexGrow: 1},
});

export default ScreenContainer;
