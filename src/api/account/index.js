import {createDevicesApi} from './devicesApi';
import {createSessionApi} from './sessionApi';

export const createAccountApis = client => ({
  devicesApi: createDevicesApi(client),
  sessionApi: createSessionApi(client),
});
