import {createExcerpt, findMatchRanges, matchesQuery} from './searchText';

const listHighlights = (text, query) =>
  findMatchRanges(text, query).map(({start, end}) => text.slice(start, end));

describe.each(['NFC', 'NFD'])('text in %s', form => {
  const normalize = text => text.normalize(form);

  test.each([
    'eloise',
    'DUPRE',
    'Éloïse'.normalize('NFC'),
    'Éloïse'.normalize('NFD'),
  ])('%s matches an accented name', query => {
    expect(matchesQuery(normalize('Éloïse Dupré'), query)).toBe(true);
  });

  test('a highlight covers exactly the accented word', () => {
    expect(listHighlights(normalize('Meet at the café, then'), 'cafe')).toEqual(
      [normalize('café')],
    );
  });

  test('a highlight covers whole Hangul syllables', () => {
    expect(listHighlights(normalize('오늘청구서를'), '청구')).toEqual([
      normalize('청구'),
    ]);
  });
});

test('matches only at the start of a word', () => {
  expect(listHighlights('voice invoice', 'voi')).toEqual(['voi']);
});

test('requires every word of the query', () => {
  expect(matchesQuery('March invoice', 'invoice april')).toBe(false);
});

test('matches inside a script without word spacing', () => {
  expect(listHighlights('三月の請求書です', '請求書')).toEqual(['請求書']);
});

test('keeps offsets after a letter that folds to two', () => {
  expect(listHighlights('👍 Straße 5', 'strasse')).toEqual(['Straße']);
});

test.each(['(202) 555-0143', '2025550143', '+1 202 555 0143', '0143'])(
  '%s matches a stored number',
  query => {
    expect(matchesQuery('+12025550143', query)).toBe(true);
  },
);

test('highlights a formatted number for an unformatted query', () => {
  expect(listHighlights('Mobile · (202) 555-0143', '2025550143')).toEqual([
    '(202) 555-0143',
  ]);
});

test('a query of punctuation matches nothing', () => {
  expect(matchesQuery('Dana (Harbor)', '(*')).toBe(false);
});

test('an excerpt starts at a word shortly before the match', () => {
  expect(
    createExcerpt(
      'We have all been\nkept waiting on Harbor for March',
      'harbor',
    ),
  ).toBe('…kept waiting on Harbor for March');
});
