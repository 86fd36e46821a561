import * as Keychain from 'react-native-keychain';

const OPTIONS = {
  service: 'ringwell.session',
  // A locked phone must be able to read the token to answer a call.
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage = {
  readToken: async () =>
    (await Keychain.getGenericPassword(OPTIONS)).password ?? null,
  writeToken: token => Keychain.setGenericPassword('session', token, OPTIONS),
  removeToken: () => Keychain.resetGenericPassword(OPTIONS),
};
