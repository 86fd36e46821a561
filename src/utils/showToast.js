import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorMessage} from './errorMessages';

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

/**
 * @param {string} message
 * @param {{tone?: 'info'|'success'|'error', action?: {label: string, onPress: Function}}} options
 */
export const showToast = (message, {tone = 'info', action} = {}) => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    text1: message,
    props: {tone, action},
    visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
};

export const showErrorToast = (error, onRetry) =>
  showToast(getErrorMessage(error), {
    tone: 'error',
    action: onRetry && {label: 'Retry', onPress: onRetry},
  });

export const hideToast = () => Toast.hide();
