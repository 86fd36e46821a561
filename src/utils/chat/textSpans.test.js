import {splitTextSpans} from './textSpans';

const findTappable = text =>
  splitTextSpans(text, {region: 'US'}).filter(({type}) => type !== 'text');

test('finds a link without its trailing punctuation', () => {
  expect(findTappable('See example.com/plan.')).toEqual([
    {type: 'link', text: 'example.com/plan', value: 'https://example.com/plan'},
  ]);
});

test('finds a phone number in the organization’s region', () => {
  expect(findTappable('Call (202) 555-0143 today')).toEqual([
    {type: 'phone', text: '(202) 555-0143', value: '+12025550143'},
  ]);
});

test('keeps digits inside a link part of the link', () => {
  expect(findTappable('https://example.com/order/2025550143')).toMatchObject([
    {type: 'link'},
  ]);
});

test('leaves a file URL as text', () => {
  expect(findTappable('file:///etc/passwd')).toEqual([]);
});

test('loses no character', () => {
  const text =
    '@Sam Ortiz 👍 a@example.com, +1 202 555 0143\nhttps://example.com';

  const spans = splitTextSpans(text, {
    region: 'US',
    mentionedUsers: [{id: 'sam', name: 'Sam Ortiz'}],
  });

  expect(spans.map(span => span.text).join('')).toBe(text);
});
