const HTTP_TIMEOUT = 408;
const HTTP_PAYLOAD_TOO_LARGE = 413;
const HTTP_TOO_MANY_REQUESTS = 429;

export class ApiError extends Error {
  /** status is 0 when no response arrived. retryAfterSec is null unless the server names a delay. */
  constructor({
    code,
    message = code,
    status = 0,
    fieldErrors = [],
    retryAfterSec = null,
  }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterSec = retryAfterSec;
  }

  /** True when the same request may succeed later. */
  get isRetryable() {
    return (
      ['network_error', 'server_unavailable'].includes(this.code) ||
      [HTTP_TIMEOUT, HTTP_TOO_MANY_REQUESTS].includes(this.status) ||
      this.status >= 500
    );
  }
}

/** A response without a code comes from a proxy or captive portal, not from Ringwell. */
export const createResponseError = (status, body, headers = {}) => {
  if (typeof body?.code === 'string') {
    return new ApiError({
      ...body,
      status,
      retryAfterSec: Number(headers['retry-after']) || null,
    });
  }
  return new ApiError({
    code:
      status === HTTP_PAYLOAD_TOO_LARGE ? 'too_large' : 'server_unavailable',
    message: `HTTP ${status} response has no error code`,
    status,
  });
};
