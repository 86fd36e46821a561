import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {renderWithContext} from '../testing/renderWithContext';
import ActionSheet from './ActionSheet';

const renderSheet = onPress =>
  renderWithContext(
    <ActionSheet
      isVisible
      actions={[{label: 'Copy number', onPress}, false]}
      onClose={jest.fn()}
    />,
  );

beforeEach(() => jest.useFakeTimers());

test('does not run an action while the sheet is on screen', () => {
  const onPress = jest.fn();
  renderSheet(onPress);

  fireEvent.press(screen.getByRole('button', {name: 'Copy number'}));

  expect(onPress).not.toHaveBeenCalled();
});

test('runs the chosen action once the sheet is dismissed', () => {
  const onPress = jest.fn();
  renderSheet(onPress);
  fireEvent.press(screen.getByRole('button', {name: 'Copy number'}));

  fireEvent(screen.getByTestId('Modal'), 'dismiss');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('dismisses the keyboard, which would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderSheet(jest.fn());

  expect(dismissKeyboard).toHaveBeenCalled();
});
