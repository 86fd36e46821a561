import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeFailure} from './errorMessages';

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

/** failureText names the action, as in 'Couldn’t create the group.' */
export const showErrorToast = (error, {failureText, onRetry} = {}) =>
  showToast(describeFailure(error, failureText), {
    tone: 'error',
    action: onRetry && {label: 'Retry', onPress: onRetry},
  });

export const hideToast = () => Toast.hide();
