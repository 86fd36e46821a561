import {ApiError} from '../../api/ApiError';

const SCHEME_PATTERN = /^[a-z]+:\/\//i;

const createInvalidUrlError = () =>
  new ApiError({
    code: 'invalid_server_url',
    message: 'input is not an HTTP URL without credentials',
  });

const parseUrl = text => {
  try {
    return new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    throw createInvalidUrlError();
  }
};

/** Returns input as a base URL with no trailing slash. The scheme defaults to https. */
export const parseServerUrl = (input, {allowsHttp}) => {
  const url = parseUrl(input.trim());
  if (!['http:', 'https:'].includes(url.protocol) || url.username) {
    throw createInvalidUrlError();
  }
  if (url.protocol === 'http:' && !allowsHttp) {
    throw new ApiError({
      code: 'insecure_server_url',
      message: 'a release build requires an https URL',
    });
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
};

export const formatServerUrl = serverUrl => serverUrl.replace('https://', '');
