import {render} from '@testing-library/react-native';
import {authorize} from 'react-native-app-auth';
import * as Keychain from 'react-native-keychain';
import {Camera} from 'react-native-vision-camera';
import {
  createBarcodeScanner,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import {createAccountServices} from '.';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  loadImage: async () => ({dispose: jest.fn()}),
}));
jest.mock('react-native-vision-camera', () => ({Camera: jest.fn()}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: jest.fn(),
  useBarcodeScannerOutput: jest.fn(),
}));

const {qrScanner, singleSignOn, tokenStorage} = createAccountServices();

test('reads an empty keychain as no token', async () => {
  expect(await tokenStorage.readToken()).toBeNull();
});

test('reads an empty keychain as no pending sign-outs', async () => {
  expect(await tokenStorage.readPendingSignOuts()).toEqual([]);
});

test('stores the token where a locked phone can read it', async () => {
  await tokenStorage.writeToken('token');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token',
    expect.objectContaining({accessible: 'afterFirstUnlock'}),
  );
});

test('authorizes with PKCE and the server’s nonce', async () => {
  authorize.mockResolvedValue({idToken: 'id-token'});

  await singleSignOn.authorize({provider: 'google', nonce: 'server-nonce'});

  expect(authorize.mock.lastCall[0]).toMatchObject({
    usePKCE: true,
    additionalParameters: {nonce: 'server-nonce'},
  });
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
])('reads “%s” as a cancellation', async message => {
  authorize.mockRejectedValue(new Error(message));

  expect(await singleSignOn.authorize({provider: 'google'})).toBeNull();
});

test('passes on any other authorization failure', async () => {
  authorize.mockRejectedValue(new Error('Network error'));

  await expect(singleSignOn.authorize({provider: 'google'})).rejects.toThrow(
    'Network error',
  );
});

test.each([
  [[{rawValue: 'text'}], 'text'],
  [[], null],
])('decodes an image with the codes %j as %j', async (barcodes, expected) => {
  createBarcodeScanner.mockReturnValue({
    scanCodesInImageAsync: async () => barcodes,
    dispose: jest.fn(),
  });

  expect(await qrScanner.decodeImage({bytes: new Uint8Array()})).toBe(expected);
});

test('reports only the camera frames that hold a code', () => {
  const handleScan = jest.fn();
  render(<qrScanner.CameraView isActive onScan={handleScan} />);
  const [{onBarcodeScanned}] = useBarcodeScannerOutput.mock.lastCall;

  onBarcodeScanned([]);
  onBarcodeScanned([{rawValue: 'text'}]);

  expect(handleScan.mock.calls).toEqual([['text']]);
});

test('selects the camera by position, so that a missing one reaches onError', () => {
  const handleError = jest.fn();

  render(<qrScanner.CameraView isActive onError={handleError} />);

  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: 'back',
    onError: handleError,
  });
});

test('previews in the mode that allows a guide over the camera', () => {
  render(<qrScanner.CameraView isActive />);

  expect(Camera.mock.lastCall[0].implementationMode).toBe('compatible');
});
