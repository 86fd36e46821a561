import {formatDayLabel, formatDurationInUnits, formatTimer} from './formatTime';

test.each([
  [0, '0 s'],
  [52, '52 s'],
  [252, '4 min 12 s'],
  [1680, '28 min'],
  [3912, '1 h 5 min'],
])('formatDurationInUnits(%i) is %s', (seconds, expected) => {
  expect(formatDurationInUnits(seconds)).toBe(expected);
});

test('keeps counting minutes past an hour', () => {
  expect(formatTimer(4503, 2)).toBe('75:03');
});

test('labels a time just before midnight as yesterday', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 12, 0, 1)});

  expect(formatDayLabel(new Date(2027, 0, 11, 23, 59))).toBe('Yesterday');
});
