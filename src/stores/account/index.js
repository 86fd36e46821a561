import {createDevicesStore} from './devicesStore';
import {createQrCodeStore} from './qrCodeStore';

export const createAccountStores = context => ({
  devices: createDevicesStore(context),
  qrCode: createQrCodeStore(context),
});
