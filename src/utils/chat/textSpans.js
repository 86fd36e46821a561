import {findPhoneNumbersInText} from 'libphonenumber-js';
import {find as findLinks} from 'linkifyjs';
import {findMentions} from './mentions';

/** Other schemes, such as `file:`, stay plain text. */
const OPENABLE_URL = /^(https?|mailto):/i;
const MIN_PHONE_DIGIT_COUNT = 7;

const findLinkRanges = text =>
  findLinks(text, {defaultProtocol: 'https'})
    .filter(({href}) => OPENABLE_URL.test(href))
    .map(({start, end, href}) => ({type: 'link', start, end, value: href}));

const findPhoneRanges = (text, region) =>
  text.replace(/\D/g, '').length < MIN_PHONE_DIGIT_COUNT
    ? []
    : findPhoneNumbersInText(text, region).map(match => ({
        type: 'phone',
        start: match.startsAt,
        end: match.endsAt,
        value: match.number.number,
      }));

const findMentionRanges = (text, members) =>
  findMentions(text, members).map(({start, end, userId}) => ({
    type: 'mention',
    start,
    end,
    value: userId,
  }));

/**
 * Splits `text` into `{type, text, value}` spans of type text, link, phone or
 * mention. Of two overlapping matches the earlier one is kept.
 */
export const splitTextSpans = (text, {region, mentionedUsers = []}) => {
  const ranges = [
    ...findLinkRanges(text),
    ...findMentionRanges(text, mentionedUsers),
    ...findPhoneRanges(text, region),
  ].sort((a, b) => a.start - b.start);
  const spans = [];
  let offset = 0;
  for (const {type, start, end, value} of ranges) {
    if (start >= offset) {
      spans.push({type: 'text', text: text.slice(offset, start)});
      spans.push({type, text: text.slice(start, end), value});
      offset = end;
    }
  }
  spans.push({type: 'text', text: text.slice(offset)});
  return spans.filter(span => span.text);
};
