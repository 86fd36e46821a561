import {listCalendarWeeks, selectDay} from './calendar';

const createDay = dayOfMonth => new Date(2027, 0, dayOfMonth);

const createRange = (startDay, endDay) => ({
  start: createDay(startDay),
  end: createDay(endDay),
});

test.each([
  ['US', new Date(2026, 11, 27)],
  ['DE', new Date(2026, 11, 28)],
])('starts the week on the usual day in %s', (region, expected) => {
  expect(listCalendarWeeks(createDay(11), region)[0][0]).toEqual(expected);
});

test('has room for a month that spans six weeks', () => {
  expect(listCalendarWeeks(createDay(11), 'US')[5][0]).toEqual(createDay(31));
});

test.each([
  ['selects one day first', null, 4, createRange(4, 4)],
  ['extends one day forward', createRange(4, 4), 8, createRange(4, 8)],
  ['extends one day backward', createRange(4, 4), 2, createRange(2, 4)],
  ['replaces a complete range', createRange(4, 8), 6, createRange(6, 6)],
])('%s', (_, dateRange, dayOfMonth, expected) => {
  expect(selectDay(dateRange, createDay(dayOfMonth))).toEqual(expected);
});
