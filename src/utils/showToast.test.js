import {AccessibilityInfo} from 'react-native';
import {showToast} from './showToast';

test('announces its message to a screen reader', () => {
  showToast('Copied');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Copied',
  );
});
