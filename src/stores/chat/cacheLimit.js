import takeWhile from 'lodash/takeWhile';

// A UTF-16 unit takes up to 3 bytes, and Android reads no value over about 2 MB.
const MAX_JSON_LENGTH = 600000;

/** Returns the leading `items` that fit one cache value. */
export const takeWithinCacheLimit = items => {
  let jsonLength = 0;
  return takeWhile(items, item => {
    jsonLength += JSON.stringify(item).length;
    return jsonLength <= MAX_JSON_LENGTH;
  });
};
