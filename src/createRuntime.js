import {createApi} from './api/createApi';
import {createClient} from './api/createClient';
import {createSessionStore} from './stores/account/sessionStore';
import {createUserScope} from './stores/createUserScope';

/** Creates the state that lives outside React, and starts restoring the stored session. */
export const createRuntime = ({services, defaultServerUrl}) => {
  const client = createClient({
    getCredentials: () => session.getState(),
    onSessionRejected: error => session.getState().expireSession(error),
  });
  const session = createSessionStore({
    api: createApi(client),
    services,
    defaultServerUrl,
    createScope: userId => createUserScope({session, services, userId}),
  });
  session.getState().restoreSession();
  return {services, session};
};
