import {createDevice} from './device';
import {qrScanner} from './qrScanner';
import {singleSignOn} from './singleSignOn';
import {tokenStorage} from './tokenStorage';

export const createAccountServices = () => ({
  device: createDevice(),
  qrScanner,
  singleSignOn,
  tokenStorage,
});
