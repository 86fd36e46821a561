import {fireEvent, screen} from '@testing-library/react-native';
import {renderWithContext} from '../../testing/renderWithContext';
import DateRangePicker from './DateRangePicker';

// The names of days follow the locale of the machine.
const getDay = (...dateParts) =>
  screen.getByRole('button', {
    name: new Date(...dateParts).toLocaleDateString(undefined, {
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    }),
  });

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 11, 9)}));

test('submits a range that spans two months', () => {
  const onSubmit = jest.fn();
  renderWithContext(<DateRangePicker onSubmit={onSubmit} />);
  fireEvent.press(getDay(2027, 0, 11));
  pressButton('Previous month');
  fireEvent.press(getDay(2026, 11, 28));

  pressButton(/^Search/);

  expect(onSubmit).toHaveBeenCalledWith({
    start: new Date(2026, 11, 28),
    end: new Date(2027, 0, 11),
  });
});

test('disables tomorrow', () => {
  renderWithContext(<DateRangePicker onSubmit={jest.fn()} />);

  expect(getDay(2027, 0, 12)).toBeDisabled();
});
