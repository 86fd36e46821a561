import {
  classifyNumber,
  formatPartialNumber,
  formatPhoneNumber,
  parsePhoneNumber,
} from './phoneNumber';

test.each([
  ['+15551230000', '+15551230000', ''],
  ['(202) 555-0143', '+12025550143', ''],
  ['\u202a+1\u00a0202\u2011555 0143\u202c', '+12025550143', ''],
  ['011 44 20 7946 0018', '+442079460018', ''],
  ['+44 (0)20 7946 0018', '+442079460018', ''],
  ['202-555-0143,,204#', '+12025550143', ',,204#'],
  ['202-555-0143 ext. 204', '+12025550143', ',204'],
])('parses %j', (input, e164, postDialDigits) => {
  expect(parsePhoneNumber(input, 'US')).toEqual({e164, postDialDigits});
});

test.each(['', '555-0143', 'hello', '+1202555014399', '2025550143,abc'])(
  'rejects %j',
  input => {
    expect(parsePhoneNumber(input, 'US')).toBeNull();
  },
);

test('rejects a Canadian number without its area code', () => {
  expect(parsePhoneNumber('555-0143', 'CA')).toBeNull();
});

test.each([
  ['911', 'US', 'emergency'],
  ['988', 'US', 'emergency'],
  ['999', 'GB', 'emergency'],
  ['999', 'US', 'extension'],
  ['9115', 'US', 'extension'],
  ['2025550143', 'US', 'external'],
  ['5550143', 'US', 'invalid'],
])('classifies %s in %s as %s', (input, region, expectedKind) => {
  expect(classifyNumber(input, region).kind).toBe(expectedKind);
});

test.each([
  ['+15551230000', '(555) 123-0000'],
  ['+442079460018', '+44 20 7946 0018'],
  ['72345', '72345'],
  ['', 'Private number'],
])('formats %j as %s', (e164, expected) => {
  expect(formatPhoneNumber(e164, 'US')).toBe(expected);
});

test.each([
  ['204', '204'],
  ['2025550', '(202) 555-0'],
  ['+4420794', '+44 20 794'],
  ['2025550143,204#', '(202) 555-0143,204#'],
])('formats the partial number %s as %s', (input, expected) => {
  expect(formatPartialNumber(input, 'US')).toBe(expected);
});
