import noop from 'lodash/noop';
import {createClient} from '../createClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

export const createSessionApi = client => ({
  /** Resolves to true when a Ringwell server answers at serverUrl. */
  checkServer: async serverUrl =>
    (await client.get(`${serverUrl}/health/live`, {validateStatus: null}))
      .status === 204,

  /**
   * @param {Schemas['PasswordSignInRequest']} request
   * @returns {Promise<Schemas['SignInResult']>}
   */
  signInWithPassword: async request =>
    (await client.post('/auth/login', request)).data,

  requestPasswordReset: async email =>
    (await client.post('/auth/reset', {email})).data,

  /**
   * @param {Schemas['SingleSignOnRequest']} request
   * @returns {Promise<Schemas['SingleSignOnParameters']>}
   */
  startSingleSignOn: async request =>
    (await client.post('/auth/sso/start', request)).data,

  /**
   * @param {'google'|'microsoft'} provider
   * @param {Schemas['IDTokenSignInRequest']} request
   * @returns {Promise<Schemas['SignInResult']>}
   */
  signInWithIdToken: async (provider, request) =>
    (await client.post(`/auth/sso/${provider}`, request)).data,

  /**
   * @param {Schemas['QRSignInRequest']} request
   * @returns {Promise<Schemas['SignInResult']>}
   */
  signInWithQrCode: async request =>
    (await client.post('/auth/qr', request)).data,

  /** @returns {Promise<Schemas['SignInResult']>} */
  renewSession: async () => (await client.post('/auth/renew')).data,

  /** Revokes the session of credentials, {serverUrl, token}, whoever is signed in by now. */
  signOut: async credentials => {
    const endedSessionClient = createClient({
      getCredentials: () => credentials,
      onSessionRejected: noop,
    });
    return (await endedSessionClient.post('/auth/logout')).data;
  },

  /**
   * @param {Schemas['UserUpdate']} changes
   * @returns {Promise<Schemas['User']>}
   */
  updateUser: async changes => (await client.patch('/me', changes)).data,
});
