import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard, Platform, useWindowDimensions, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors, useScheme} from '../hooks/useColors';
import ThemeScope from '../theme/ThemeScope';

const HANDLE_HEIGHT = 25;
const MAX_WINDOW_FRACTION = 0.88;
const CORNER_RADIUS = 24;
const TRANSITION_MS = 200;

/**
 * A bottom sheet of contentHeight points, capped by the window. onClose fires once the sheet
 * has left the screen: iOS cannot present a picker or dialog before that.
 */
const Sheet = ({isVisible, contentHeight = Infinity, onClose, children}) => {
  const sheetRef = useRef(null);
  const colors = useColors();
  const scheme = useScheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const durationMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const height = Math.min(
    contentHeight + HANDLE_HEIGHT + insets.bottom,
    windowHeight * MAX_WINDOW_FRACTION,
  );
  const wasVisibleRef = useRef(false);
  // A modal covers every screen, so it must close when another opens, such as a ringing call.
  const isOpen = useIsFocused() && isVisible;

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.open();
    } else if (wasVisibleRef.current) {
      sheetRef.current.close();
    }
    wasVisibleRef.current = isOpen;
  }, [isOpen, height]);

  const handleClose = () => {
    wasVisibleRef.current = false;
    onClose();
  };

  return (
    <RBSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      height={height}
      openDuration={durationMs}
      closeDuration={durationMs}
      onClose={Platform.OS === 'ios' ? undefined : handleClose}
      customModalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onDismiss: Platform.OS === 'ios' ? handleClose : undefined,
      }}
      customStyles={{
        container: {
          backgroundColor: colors.surface,
          borderTopLeftRadius: CORNER_RADIUS,
          borderTopRightRadius: CORNER_RADIUS,
        },
        draggableIcon: {backgroundColor: colors['control-track']},
      }}>
      <ThemeScope scheme={scheme}>
        <View
          className="flex-1"
          style={{paddingBottom: insets.bottom}}
          onAccessibilityEscape={() => sheetRef.current.close()}>
          {children}
        </View>
      </ThemeScope>
    </RBSheet>
  );
};

export default Sheet;
