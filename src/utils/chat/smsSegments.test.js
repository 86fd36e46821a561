import {countSmsSegments} from './smsSegments';

test.each([
  ['160 GSM characters', 'a'.repeat(160), 1, 0],
  ['161 GSM characters', 'a'.repeat(161), 2, 145],
  ['an accent of the GSM alphabet', 'é', 1, 159],
  ['an extension character', '€', 1, 158],
  ['an accent outside the GSM alphabet', 'ê', 1, 69],
  ['71 UCS-2 characters', '語'.repeat(71), 2, 63],
  [
    'an escape at a segment boundary',
    `${'a'.repeat(152)}€${'a'.repeat(152)}`,
    3,
    152,
  ],
  ['67 surrogate pairs', '👍'.repeat(67), 3, 65],
])(
  'counts the segments of %s',
  (description, text, segmentCount, remainingCount) => {
    expect(countSmsSegments(text)).toEqual({segmentCount, remainingCount});
  },
);
