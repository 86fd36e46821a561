import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import {trigger} from 'react-native-haptic-feedback';
import {clipboard} from './clipboard';
import {haptics} from './haptics';
import {launchScreen} from './launchScreen';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('copies text to the system clipboard', () => {
  clipboard.copyText('+15551230000');

  expect(Clipboard.setString).toHaveBeenCalledWith('+15551230000');
});

test('maps a keypad press to a light impact', () => {
  haptics.triggerFeedback('keypad');

  expect(trigger).toHaveBeenCalledWith('impactLight');
});

test('fades the launch screen out', () => {
  launchScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
