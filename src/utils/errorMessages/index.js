import {formatCount} from '../formatCount';
import {accountErrorMessages} from './account';
import {callErrorMessages} from './call';
import {chatErrorMessages} from './chat';
import {contactErrorMessages} from './contact';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE = {
  network_error: 'Can’t reach the server. Check your connection.',
  server_unavailable: 'The server isn’t responding. Try again in a moment.',
  not_found: 'That’s no longer available.',
  forbidden: 'You don’t have permission to do that.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_request: 'Something in that wasn’t accepted. Check it and try again.',
  unavailable: 'The server isn’t responding. Try again in a moment.',
  too_large: 'File too large',
  ...accountErrorMessages,
  ...callErrorMessages,
  ...chatErrorMessages,
  ...contactErrorMessages,
};

const CONNECTION_ERROR_CODES = [
  'network_error',
  'server_unavailable',
  'unavailable',
];

const describeRateLimit = retryAfterSec =>
  `Too many attempts. Try again in ${formatCount(Math.ceil(retryAfterSec / 60), 'minute')}.`;

/** Maps error.code to the text that the user reads. */
export const getErrorMessage = error =>
  error?.code === 'rate_limited' && error.retryAfterSec
    ? describeRateLimit(error.retryAfterSec)
    : (MESSAGES_BY_CODE[error?.code] ?? FALLBACK_MESSAGE);

/** Like getErrorMessage, but a connection error, whose text names no action, follows failureText. */
export const describeFailure = (error, failureText) =>
  failureText && CONNECTION_ERROR_CODES.includes(error?.code)
    ? `${failureText} ${getErrorMessage(error)}`
    : getErrorMessage(error);
