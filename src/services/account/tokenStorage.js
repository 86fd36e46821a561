import * as Keychain from 'react-native-keychain';

// A locked phone must be able to read the token to answer a call.
const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
const TOKEN_OPTIONS = {service: 'ringwell.session', accessible};
const SIGN_OUT_OPTIONS = {service: 'ringwell.pendingSignOuts', accessible};

const readSecret = async options =>
  (await Keychain.getGenericPassword(options)).password ?? null;

const writeSecret = (secret, options) =>
  Keychain.setGenericPassword('session', secret, options);

export const tokenStorage = {
  readToken: () => readSecret(TOKEN_OPTIONS),
  writeToken: token => writeSecret(token, TOKEN_OPTIONS),
  removeToken: () => Keychain.resetGenericPassword(TOKEN_OPTIONS),

  /** Resolves to the {serverUrl, token} of each session that the server has yet to revoke. */
  readPendingSignOuts: async () =>
    JSON.parse(await readSecret(SIGN_OUT_OPTIONS)) ?? [],
  writePendingSignOuts: signOuts =>
    writeSecret(JSON.stringify(signOuts), SIGN_OUT_OPTIONS),
};
