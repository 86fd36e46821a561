import {fromByteArray} from 'base64-js';

const CLOSE_POLL_INTERVAL_MS = 500;

const createCodeChallenge = async codeVerifier => {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(codeVerifier),
  );
  return fromByteArray(new Uint8Array(digest))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
};

/** Resolves to the parameters that the callback page posts, or to null if popup closes first. */
const waitForResponse = popup =>
  new Promise(resolve => {
    const finish = response => {
      clearInterval(closePoll);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(response);
    };
    const handleMessage = ({source, data}) =>
      source === popup && finish(new URLSearchParams(data));
    const closePoll = setInterval(
      () => popup.closed && finish(null),
      CLOSE_POLL_INTERVAL_MS,
    );
    window.addEventListener('message', handleMessage);
  });

const exchangeCode = async (tokenEndpoint, parameters) => {
  const response = await fetch(tokenEndpoint, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      ...parameters,
    }),
  });
  if (!response.ok) {
    throw new Error(`token endpoint returned ${response.status}`);
  }
  return (await response.json()).id_token;
};

/** Runs the authorization code flow with PKCE in a popup, against the dev server's issuer. */
export const createSingleSignOn = serverUrl => ({
  authorize: async ({
    authorizationEndpoint,
    tokenEndpoint,
    clientId,
    nonce,
  }) => {
    const state = crypto.randomUUID();
    const codeVerifier = crypto.randomUUID() + crypto.randomUUID();
    const client = {
      client_id: clientId,
      redirect_uri: `${serverUrl}/dev/oidc/callback`,
    };
    const query = new URLSearchParams({
      ...client,
      response_type: 'code',
      scope: 'openid email profile',
      state,
      nonce,
      code_challenge: await createCodeChallenge(codeVerifier),
      code_challenge_method: 'S256',
    });
    const response = await waitForResponse(
      window.open(
        `${authorizationEndpoint}?${query}`,
        '_blank',
        'width=420,height=520',
      ),
    );
    if (response?.get('state') !== state) {
      return null;
    }
    return exchangeCode(tokenEndpoint, {
      ...client,
      code: response.get('code'),
      code_verifier: codeVerifier,
    });
  },
});
