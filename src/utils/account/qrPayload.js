import {ApiError} from '../../api/ApiError';

export const createInvalidCodeError = () =>
  new ApiError({
    code: 'invalid_code',
    message: 'text is not JSON with the strings org, login and otp',
  });

const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidCodeError();
  }
};

/** Returns the {org, login, otp} in the text of a QR code. */
export const parseQrPayload = text => {
  const {org, login, otp} = parseJson(text) ?? {};
  if (![org, login, otp].every(value => typeof value === 'string')) {
    throw createInvalidCodeError();
  }
  return {org, login, otp};
};
