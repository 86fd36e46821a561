import {screen, userEvent} from '@testing-library/react-native';
import {renderWithContext} from '../testing/renderWithContext';
import DeletionRow from './DeletionRow';

jest.useFakeTimers();
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

test.each([
  ['Delete', 1],
  ['Cancel', 0],
])('after %s in its dialog, deletes %i times', async (name, expectedCount) => {
  const onDelete = jest.fn();
  renderWithContext(<DeletionRow label="Delete draft" onDelete={onDelete} />);
  await userEvent.press(screen.getByRole('button', {name: 'Delete draft'}));

  await userEvent.press(screen.getByRole('button', {name}));

  expect(onDelete).toHaveBeenCalledTimes(expectedCount);
});
