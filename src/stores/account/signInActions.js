import {ApiError} from '../../api/ApiError';
import {
  createInvalidCodeError,
  parseQrPayload,
} from '../../utils/account/qrPayload';

/**
 * Returns the session store's ways of signing in. Each rejects with ApiError, and resolves
 * without a session when the user cancels. startSession receives a SignInResult.
 */
export const createSignInActions = ({sessionApi, services, startSession}) => {
  const {device} = services;

  const signInWithQrText = async text => {
    const request = {...parseQrPayload(text), deviceName: device.name};
    const result = await sessionApi.signInWithQrCode(request).catch(error => {
      throw error.code === 'invalid_request' ? createInvalidCodeError() : error;
    });
    await startSession(result);
  };

  const readQrText = async image => {
    const bytes = await services.fileSystem.readBytes(image.uri);
    // The picker's copy holds a credential.
    await services.fileSystem.deleteFile(image.uri);
    const text = await services.qrScanner.decodeImage({...image, bytes});
    if (!text) {
      throw new ApiError({code: 'qr_code_not_found'});
    }
    return text;
  };

  const authorize = parameters =>
    services.singleSignOn.authorize(parameters).catch(error => {
      services.errorReporter.reportError(error);
      throw new ApiError({code: 'sso_failed', message: error.message});
    });

  return {
    signIn: async ({email, password}) =>
      startSession(
        await sessionApi.signInWithPassword({
          email,
          password,
          deviceName: device.name,
        }),
      ),

    /** @param {'google'|'microsoft'} provider */
    signInWithProvider: async provider => {
      const parameters = await sessionApi.startSingleSignOn({
        provider,
        platform: device.platform,
      });
      const idToken = await authorize({provider, ...parameters});
      if (idToken) {
        await startSession(
          await sessionApi.signInWithIdToken(provider, {
            idToken,
            deviceName: device.name,
          }),
        );
      }
    },

    signInWithQrText,

    signInWithQrImage: async () => {
      const [image] = await services.imagePicker.pickImages({
        selectionLimit: 1,
      });
      if (image) {
        await signInWithQrText(await readQrText(image));
      }
    },

    requestPasswordReset: email => sessionApi.requestPasswordReset(email),
  };
};
