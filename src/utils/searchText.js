// These rules match server/internal/searchtext, so a highlight covers what the server matched.

const FOLDED_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = /[ßæœøłđðþıς]/g;
// Accents and invisible characters, but not the voicing marks of kana.
const IGNORED_PATTERN = /(?!\u3099|\u309a)[\p{Mn}\p{Cf}]/gu;
const ASCII_PATTERN = /^[\n -~]*$/;
// A character of a script without word spacing (Thai, Lao, Myanmar, Khmer, kana, Han, Hangul).
const UNSPACED_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3041-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const RUN_PATTERN = /\p{Nd}+|[\p{L}\p{M}]+|\p{So}/gu;
const SCRIPT_RUN_PATTERN = new RegExp(
  `${UNSPACED_PATTERN.source}+|[^${UNSPACED_PATTERN.source.slice(1)}+`,
  'g',
);
// A base character with the marks or Hangul jamo that combine with it.
const CLUSTER_PATTERN = /[^](?:\p{M}|[\u1160-\u11ff])*/gu;
const NUMBER_QUERY_PATTERN = /^[\d+().\s\p{Pd}\p{Cf}]+$/u;
const NUMBER_PATTERN = /[+(]?\d(?:[ ().\u00a0\p{Pd}]{0,2}\d){2,14}/gu;
const MIN_NUMBER_DIGIT_COUNT = 3;
const SUBSCRIBER_DIGIT_COUNT = 9;
const EXCERPT_LEAD_LENGTH = 16;
const MAX_UNCUT_LEAD_LENGTH = 20;
const EXCERPT_LENGTH = 160;

/** Returns text in lower case and without accents. */
export const foldText = text =>
  ASCII_PATTERN.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(IGNORED_PATTERN, '')
        .normalize('NFC')
        .replace(FOLDED_LETTER_PATTERN, letter => FOLDED_LETTERS[letter]);

/** Returns each word of folded text as {word, index}. Digits and unspaced scripts form words of their own. */
const splitWords = foldedText =>
  [...foldedText.matchAll(RUN_PATTERN)].flatMap(run =>
    UNSPACED_PATTERN.test(run[0])
      ? [...run[0].matchAll(SCRIPT_RUN_PATTERN)].map(part => ({
          word: part[0],
          index: run.index + part.index,
        }))
      : {word: run[0], index: run.index},
  );

const listWords = text => {
  const folded = foldText(text);
  // Most text folds to ASCII, which splits much faster without Unicode properties.
  return ASCII_PATTERN.test(folded)
    ? (folded.match(/[a-z]+|\d+/g) ?? [])
    : splitWords(folded).map(({word}) => word);
};

/** Returns the digits that identify the number in query whatever its prefix, or ''. */
const extractNumberDigits = query => {
  const digits = NUMBER_QUERY_PATTERN.test(query)
    ? query.replace(/\D/g, '')
    : '';
  return digits.length < MIN_NUMBER_DIGIT_COUNT
    ? ''
    : digits.slice(-SUBSCRIBER_DIGIT_COUNT);
};

/** Prepares text for repeated matching by createMatcher. */
export const createSearchKey = text => ({
  words: ` ${listWords(text).join(' ')}`,
  numbers: (text.match(NUMBER_PATTERN) ?? [])
    .map(number => number.replace(/\D/g, ''))
    .join(' '),
});

/**
 * Returns a predicate over search keys: every word of query starts a word of the text, or query
 * is part of a number in it. A blank query matches everything.
 */
export const createMatcher = query => {
  const needles = listWords(query).map(word =>
    UNSPACED_PATTERN.test(word) ? word : ` ${word}`,
  );
  if (needles.length === 0) {
    return () => query.trim() === '';
  }
  const digits = extractNumberDigits(query);
  // A national prefix of 0 is absent from the stored international form.
  const significantDigits =
    digits.length > 4 ? digits.replace(/^0/, '') : digits;
  return ({words, numbers}) =>
    needles.every(needle => words.includes(needle)) ||
    (digits !== '' && numbers.includes(significantDigits));
};

export const matchesQuery = (text, query) =>
  createMatcher(query)(createSearchKey(text));

/** Returns the folded text, and for each of its code units the range of text that produced it. */
const foldWithSources = text => {
  let folded = '';
  const sources = [];
  for (const {0: cluster, index} of text.matchAll(CLUSTER_PATTERN)) {
    const foldedCluster = foldText(cluster);
    folded += foldedCluster;
    sources.push(
      ...Array(foldedCluster.length).fill({
        start: index,
        end: index + cluster.length,
      }),
    );
  }
  return {folded, sources};
};

const findOffsets = (word, queryWord) => {
  if (!UNSPACED_PATTERN.test(queryWord)) {
    return word.startsWith(queryWord) ? [0] : [];
  }
  return [...word.matchAll(new RegExp(queryWord, 'g'))].map(
    match => match.index,
  );
};

const findWordRanges = (text, query) => {
  const queryWords = listWords(query);
  const {folded, sources} = foldWithSources(text);
  return splitWords(folded).flatMap(({word, index}) =>
    queryWords.flatMap(queryWord =>
      findOffsets(word, queryWord).map(offset => ({
        start: sources[index + offset].start,
        end: sources[index + offset + queryWord.length - 1].end,
      })),
    ),
  );
};

/** Marks the digits of query inside formatted numbers. A whole number is marked with its prefix. */
const findNumberRanges = (text, query) => {
  const digits = extractNumberDigits(query);
  if (digits === '') {
    return [];
  }
  return [...text.matchAll(NUMBER_PATTERN)].flatMap(({0: number, index}) => {
    const digitMatches = [...number.matchAll(/\d/g)];
    const firstIndex = digitMatches.join('').indexOf(digits);
    if (firstIndex < 0) {
      return [];
    }
    const start =
      digits.length === SUBSCRIBER_DIGIT_COUNT
        ? 0
        : digitMatches[firstIndex].index;
    return {
      start: index + start,
      end: index + digitMatches[firstIndex + digits.length - 1].index + 1,
    };
  });
};

const mergeRanges = ranges => {
  const merged = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({...range});
    }
  }
  return merged;
};

/** Returns the ascending, disjoint {start, end} ranges of text that query matches. */
export const findMatchRanges = (text, query) =>
  query.trim() === ''
    ? []
    : mergeRanges([
        ...findWordRanges(text, query),
        ...findNumberRanges(text, query),
      ]);

/** Returns one line of text that starts at a word shortly before the first match of query. */
export const createExcerpt = (text, query) => {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, query)[0]?.start ?? 0;
  if (matchStart <= MAX_UNCUT_LEAD_LENGTH) {
    return line.slice(0, EXCERPT_LENGTH);
  }
  const wordStart = line.indexOf(' ', matchStart - EXCERPT_LEAD_LENGTH - 1) + 1;
  const start = wordStart > 0 ? Math.min(wordStart, matchStart) : matchStart;
  return `…${line.slice(start, start + EXCERPT_LENGTH)}`;
};
