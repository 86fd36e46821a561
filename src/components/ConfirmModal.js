import {useIsFocused} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useScheme} from '../hooks/useColors';
import ThemeScope from '../theme/ThemeScope';
import {getWordFitScale} from '../utils/getWordFitScale';
import Button from './Button';
import Typography from './Typography';

const TRANSITION_MS = 150;
// lineWidth is that of the dialog on a 320 pt screen.
const TITLE_LAYOUT = {fontSize: 20, lineWidth: 236};
// Where a long word limits the title's size, the message stops at that size too.
const MESSAGE_LAYOUT = {...TITLE_LAYOUT, fontSize: 16};

/**
 * A dialog with one confirming action. children go above the buttons.
 * It is hidden while another screen, such as a ringing call, is above its own.
 */
const ConfirmModal = ({
  isVisible,
  title = '',
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) => (
  <Modal
    isVisible={useIsFocused() && isVisible}
    avoidKeyboard
    statusBarTranslucent
    animationIn="fadeIn"
    animationOut="fadeOut"
    animationInTiming={TRANSITION_MS}
    animationOutTiming={TRANSITION_MS}
    backdropTransitionInTiming={TRANSITION_MS}
    backdropTransitionOutTiming={1}
    backdropOpacity={0.55}
    onBackButtonPress={onCancel}
    onBackdropPress={onCancel}>
    <ThemeScope
      scheme={useScheme()}
      className="max-h-[90%] w-full max-w-[340px] self-center">
      <View
        role="alertdialog"
        aria-label={title}
        className="shrink rounded-sheet border border-border bg-surface">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 p-5">
          <Typography
            role="heading"
            variant="title"
            maxFontSizeMultiplier={getWordFitScale(title, TITLE_LAYOUT)}>
            {title}
          </Typography>
          {Boolean(message) && (
            <Typography
              color="text-secondary"
              maxFontSizeMultiplier={getWordFitScale(title, MESSAGE_LAYOUT)}>
              {message}
            </Typography>
          )}
          {children}
          <View className="gap-2 pt-2">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </ThemeScope>
  </Modal>
);

export default ConfirmModal;
