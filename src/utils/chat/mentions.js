import countBy from 'lodash/countBy';
import {getFirstName} from '../names';

const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const TRAILING_QUERY = /(?:^|\s)@([^@\n]{0,30})$/;

const isBoundary = character => !WORD_CHARACTER.test(character ?? '');

/** Each member's full name, and the first names that only one member has. */
const listMentionNames = members => {
  const firstNames = members.map(({name}) => getFirstName(name));
  const countsByName = countBy(firstNames);
  return [
    ...members,
    ...members
      .map(({id}, index) => ({id, name: firstNames[index]}))
      .filter(({name}) => countsByName[name] === 1),
  ].sort((a, b) => b.name.length - a.name.length);
};

/** Finds `@Name` for `members` ({id, name}) as `{start, end, userId}`. */
export const findMentions = (text, members) => {
  if (!text.includes('@')) {
    return [];
  }
  const names = listMentionNames(members);
  return [...text.matchAll(/@/g)].flatMap(({index: start}) => {
    const getEnd = ({name}) => start + 1 + name.length;
    const match = names.find(
      member =>
        text.slice(start + 1, getEnd(member)).toLowerCase() ===
          member.name.toLowerCase() && isBoundary(text[getEnd(member)]),
    );
    return match && isBoundary(text[start - 1])
      ? [{start, end: getEnd(match), userId: match.id}]
      : [];
  });
};

export const findMentionedUserIds = (text, members) => [
  ...new Set(findMentions(text, members).map(({userId}) => userId)),
];

/** The text between a trailing `@` and `cursorIndex`, or null without one. */
export const getMentionQuery = (text, cursorIndex) =>
  TRAILING_QUERY.exec(text.slice(0, cursorIndex))?.[1] ?? null;

export const insertMention = (text, cursorIndex, name) => {
  const start = text.lastIndexOf('@', cursorIndex - 1);
  return `${text.slice(0, start)}@${name} ${text.slice(cursorIndex)}`;
};
