import {getErrorMessage} from '.';

test('says how long a rate limit lasts, in whole minutes', () => {
  expect(getErrorMessage({code: 'rate_limited', retryAfterSec: 790})).toBe(
    'Too many attempts. Try again in 14 minutes.',
  );
});
