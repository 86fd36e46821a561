import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import ThemeScope from '../theme/ThemeScope';
import {hideToast} from '../utils/showToast';
import Button from './Button';
import Icon from './Icon';
import Typography from './Typography';

const HEADER_HEIGHT = 52;
// On a 320 pt screen, a larger scale breaks the words beside the action.
const MAX_TEXT_SCALE = 1.4;

const TONE_ICONS = {
  info: {name: 'information-circle', color: 'link'},
  success: {name: 'checkmark-circle', color: 'success'},
  error: {name: 'alert-circle', color: 'danger'},
};

const ToastNotice = ({isVisible, message, tone, action}) => {
  const handleActionPress = () => {
    hideToast();
    action.onPress();
  };

  return (
    <ThemeScope scheme="dark" className="w-full px-4">
      <View
        role="alert"
        aria-hidden={!isVisible}
        className="min-h-[52px] flex-row items-center gap-3 rounded-card border border-control-track bg-control-background px-4">
        <Icon {...TONE_ICONS[tone]} />
        <Typography
          variant="secondary"
          weight="medium"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className="flex-1 py-3">
          {message}
        </Typography>
        {action && (
          <Button
            variant="link"
            textVariant="secondary"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            label={action.label}
            onPress={handleActionPress}
          />
        )}
      </View>
    </ThemeScope>
  );
};

const TOAST_CONFIG = {
  notice: ({isVisible, text1, props}) => (
    <ToastNotice isVisible={isVisible} message={text1} {...props} />
  ),
};

/**
 * Draws what showToast() requests. The toast is clipped at the bottom of the header, because it
 * would otherwise take presses on the header's buttons while it slides in or out.
 */
const ToastHost = () => (
  <View
    pointerEvents="box-none"
    className="absolute inset-x-0 bottom-0 overflow-hidden"
    style={{top: useSafeAreaInsets().top + HEADER_HEIGHT}}>
    <Toast config={TOAST_CONFIG} topOffset={4} />
  </View>
);

export default ToastHost;
