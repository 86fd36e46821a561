import {createSessionApi} from './sessionApi';

export const createAccountApis = client => ({
  sessionApi: createSessionApi(client),
});
