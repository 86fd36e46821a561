import {getFirstName, getInitials} from './names';

test.each([
  ['Dana Reed', 'DR'],
  ['Maximiliane von Featherstonehaugh', 'MF'],
  ['e\u0301loïse', 'É'],
  ['田中 芽衣', '田芽'],
  ['(415) 555-0188', ''],
])('getInitials(%j) is %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('keeps a phone number whole as a first name', () => {
  expect(getFirstName('(415) 555-0188')).toBe('(415) 555-0188');
});
