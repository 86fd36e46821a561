import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithContext} from '../testing/renderWithContext';
import SettingRow from './SettingRow';

test('ignores a press while disabled', () => {
  const onPress = jest.fn();
  renderWithContext(<SettingRow disabled label="Ringtone" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: /Ringtone/}));

  expect(onPress).not.toHaveBeenCalled();
});
