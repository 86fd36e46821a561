import {AxiosError} from 'axios';
import {createClient} from './createClient';

const SIGNED_IN = {serverUrl: 'https://ringwell.test', token: 'secret'};

/** Sends one request to an adapter that fails with response, and returns what happened. */
const sendFailingRequest = async (response, credentials = SIGNED_IN) => {
  const onSessionRejected = jest.fn();
  const adapter = jest.fn(async config => {
    throw new AxiosError('request failed', undefined, config, null, response);
  });
  const client = createClient({
    getCredentials: () => credentials,
    onSessionRejected,
  });
  const error = await client
    .get('/me', {adapter})
    .catch(rejection => rejection);
  return {adapter, error, onSessionRejected};
};

test('rejects with the code that the server sent', async () => {
  const {error} = await sendFailingRequest({
    status: 404,
    data: {code: 'not_found'},
  });

  expect(error).toMatchObject({code: 'not_found', status: 404});
});

test('reports a request with no response as retryable', async () => {
  const {error} = await sendFailingRequest(undefined);

  expect([error.code, error.isRetryable]).toEqual(['network_error', true]);
});

test('reads the delay of a rate limit from Retry-After', async () => {
  const {error} = await sendFailingRequest({
    status: 429,
    data: {code: 'rate_limited'},
    headers: {'retry-after': '840'},
  });

  expect(error.retryAfterSec).toBe(840);
});

test('reads a proxy’s HTML 413 as too_large', async () => {
  const {error} = await sendFailingRequest({status: 413, data: '<html>'});

  expect(error.code).toBe('too_large');
});

test.each([
  [401, 'unauthorized'],
  [402, 'plan_lapsed'],
])('ends the session on %i %s', async (status, code) => {
  const {error, onSessionRejected} = await sendFailingRequest({
    status,
    data: {code},
  });

  expect(onSessionRejected).toHaveBeenCalledWith(error);
});

test.each([401, 502])(
  'keeps the session on a proxy’s HTML %i',
  async status => {
    const {onSessionRejected} = await sendFailingRequest({
      status,
      data: '<html>',
    });

    expect(onSessionRejected).not.toHaveBeenCalled();
  },
);

test('ends no session when the refused request had no token', async () => {
  const {onSessionRejected} = await sendFailingRequest(
    {status: 401, data: {code: 'invalid_credentials'}},
    {...SIGNED_IN, token: null},
  );

  expect(onSessionRejected).not.toHaveBeenCalled();
});

test('sends nothing once its credentials are withdrawn', async () => {
  const {adapter} = await sendFailingRequest(undefined, null);

  expect(adapter).not.toHaveBeenCalled();
});
