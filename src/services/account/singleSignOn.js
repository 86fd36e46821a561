import {authorize} from 'react-native-app-auth';

// Google requires a single slash. Microsoft appends the trailing one, which iOS then compares.
const REDIRECT_URLS = {
  google: 'app.ringwell:/oauth2redirect',
  microsoft: 'app.ringwell://oauth2redirect/',
};

// The library has no code for a closed browser. Android words it, and iOS gives AppAuth's error -3.
const CANCELLATION_PATTERN = /cancel|appauth\.general.*-3\b/i;

const isCancellation = ({code, message}) =>
  code === 'access_denied' || CANCELLATION_PATTERN.test(message);

export const singleSignOn = {
  /**
   * Runs the authorization code flow with PKCE in the system browser.
   * Resolves to the ID token, or to null when the user cancels.
   */
  authorize: async ({
    provider,
    authorizationEndpoint,
    tokenEndpoint,
    clientId,
    nonce,
  }) => {
    try {
      const {idToken} = await authorize({
        serviceConfiguration: {authorizationEndpoint, tokenEndpoint},
        clientId,
        redirectUrl: REDIRECT_URLS[provider],
        scopes: ['openid', 'email', 'profile'],
        usePKCE: true,
        additionalParameters: {nonce, prompt: 'select_account'},
        dangerouslyAllowInsecureHttpRequests: __DEV__,
      });
      return idToken;
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
