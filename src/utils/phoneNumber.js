import {
  formatIncompletePhoneNumber,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  PhoneNumber,
} from 'libphonenumber-js';
import memoize from 'lodash/memoize';
import EMERGENCY_PATTERNS from './emergencyPatterns.json';

// These rules match server/internal/phonenumber. region is an ISO 3166-1 code such as 'US'.

const EXTENSION_PATTERN = /^\d{3,6}$/;
const POST_DIAL_PATTERN = /^[\d*#,;]{0,40}$/;

const splitPostDialDigits = input => {
  const compact = input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/^tel:/, '')
    .replace(/(?:[,;]?ext(?:ension)?[.:=]?|x)(?=\d)/i, ',');
  const [, dialed, postDialDigits] = compact.match(/^([^,;]*)(.*)$/);
  return {dialed: dialed.replace(/[().\p{Pd}]/gu, ''), postDialDigits};
};

const isEmergencyNumber = (digits, region) =>
  region in EMERGENCY_PATTERNS &&
  new RegExp(`^(?:${EMERGENCY_PATTERNS[region]})$`).test(digits);

// Lengths are checked by calling code, as on the server: Canada's own plan admits any 7 digits.
const hasPossibleLength = e164 => new PhoneNumber(e164).isPossible();

/** Returns {e164, postDialDigits} for a number that is possible with its area code, or null. */
export const parsePhoneNumber = (input, region) => {
  const {dialed, postDialDigits} = splitPostDialDigits(input);
  const number = parsePhoneNumberFromString(dialed, {
    defaultCountry: region,
    extract: false,
  });
  if (
    !number ||
    !hasPossibleLength(number.number) ||
    number.ext ||
    !POST_DIAL_PATTERN.test(postDialDigits)
  ) {
    return null;
  }
  return {e164: number.number, postDialDigits};
};

/** Returns {kind, number, postDialDigits}. kind is 'emergency', 'extension', 'external' or 'invalid'. */
export const classifyNumber = (input, region) => {
  const {dialed} = splitPostDialDigits(input);
  if (isEmergencyNumber(dialed, region)) {
    return {kind: 'emergency', number: dialed, postDialDigits: ''};
  }
  if (EXTENSION_PATTERN.test(dialed)) {
    return {kind: 'extension', number: dialed, postDialDigits: ''};
  }
  const parsed = parsePhoneNumber(input, region);
  return parsed
    ? {
        kind: 'external',
        number: parsed.e164,
        postDialDigits: parsed.postDialDigits,
      }
    : {kind: 'invalid', number: dialed, postDialDigits: ''};
};

/**
 * Formats e164 for a reader in region. A short code or sender name is returned unchanged.
 * Results are cached, because parsing is the slowest part of drawing a row.
 */
export const formatPhoneNumber = memoize(
  (e164, region) => {
    if (!e164) {
      return 'Private number';
    }
    const number = parsePhoneNumberFromString(e164, {extract: false});
    if (!number) {
      return e164;
    }
    return region && number.countryCallingCode === getCountryCallingCode(region)
      ? number.formatNational()
      : number.formatInternational();
  },
  (e164, region) => `${region}:${e164 ?? ''}`,
);

/** Formats a number while it is typed. Extensions and service codes stay as they are. */
export const formatPartialNumber = (input, region) => {
  const {dialed, postDialDigits} = splitPostDialDigits(input);
  const isUnformatted = /^\d{0,6}$|[*#]/.test(dialed);
  return (
    (isUnformatted ? dialed : formatIncompletePhoneNumber(dialed, region)) +
    postDialDigits
  );
};
