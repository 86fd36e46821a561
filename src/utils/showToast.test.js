import {AccessibilityInfo} from 'react-native';
import {showErrorToast, showToast} from './showToast';

test('announces its message to a screen reader', () => {
  showToast('Copied');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Copied',
  );
});

test('names the failed action before a connection error', () => {
  showErrorToast({code: 'network_error'}, {failureText: 'Couldn’t add them.'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Couldn’t add them. Can’t reach the server. Check your connection.',
  );
});

test('shows a refusal without the failed action', () => {
  showErrorToast({code: 'group_full'}, {failureText: 'Couldn’t add them.'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'A group can have up to 250 people.',
  );
});
