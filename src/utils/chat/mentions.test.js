import {findMentionedUserIds, getMentionQuery, insertMention} from './mentions';

const MEMBERS = [
  {id: 'sam-ortiz', name: 'Sam Ortiz'},
  {id: 'sam-lee', name: 'Sam Lee'},
  {id: 'eloise', name: 'Éloïse Dupré'},
];

test.each([
  ['a full name', 'Ask @Sam Lee, please', ['sam-lee']],
  ['a unique first name in any case', '@éloïse?', ['eloise']],
  ['an ambiguous first name', '@Sam hello', []],
  ['a longer word', '@Sam Leeds', []],
  ['an email address', 'mail@Éloïse', []],
])('resolves %s', (description, text, expectedIds) => {
  expect(findMentionedUserIds(text, MEMBERS)).toEqual(expectedIds);
});

test('reads the query before the cursor', () => {
  expect(getMentionQuery('Hi @sa, bye', 6)).toBe('sa');
});

test('reads no query inside an email address', () => {
  expect(getMentionQuery('dana@harbor', 11)).toBeNull();
});

test('replaces the query and keeps the text after the cursor', () => {
  expect(insertMention('Hi @sabye', 6, 'Sam Lee')).toBe('Hi @Sam Lee bye');
});
