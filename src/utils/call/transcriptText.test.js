import {formatTranscriptText, searchSegments} from './transcriptText';

const createSegment = overrides => ({
  startMs: 6000,
  speakerName: 'Dana Reed',
  text: 'About the invoice.',
  ...overrides,
});

test('writes one timestamped line per segment', () => {
  const segments = [
    createSegment(),
    createSegment({startMs: 15900, speakerName: 'Ben', text: 'Yes.'}),
  ];

  expect(formatTranscriptText(segments)).toBe(
    '[00:06] Dana Reed: About the invoice.\n[00:15] Ben: Yes.\n',
  );
});

test('keeps counting minutes past the hour', () => {
  expect(formatTranscriptText([createSegment({startMs: 4503000})])).toMatch(
    /^\[75:03\] /,
  );
});

test('keeps a name with a line break on its line', () => {
  expect(
    formatTranscriptText([createSegment({speakerName: 'Dana\nReed'})]),
  ).toBe('[00:06] Dana Reed: About the invoice.\n');
});

test('lists matches in reading order', () => {
  const segments = [
    createSegment({text: 'Invoice one, invoice two'}),
    createSegment({text: 'No'}),
    createSegment(),
  ];

  expect(searchSegments(segments, 'invoice').matches).toEqual([
    {segmentIndex: 0, rangeIndex: 0},
    {segmentIndex: 0, rangeIndex: 1},
    {segmentIndex: 2, rangeIndex: 0},
  ]);
});

test.each(['NFC', 'NFD'])(
  'highlights exactly the accented word of a transcript in %s',
  form => {
    const text = 'Meet at the café today'.normalize(form);

    const [[{start, end}]] = searchSegments(
      [createSegment({text})],
      'cafe',
    ).rangesBySegment;

    expect(text.slice(start, end)).toBe('café'.normalize(form));
  },
);
