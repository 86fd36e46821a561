import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {createStore} from 'zustand/vanilla';
import {ApiError} from '../../api/ApiError';
import {parseServerUrl} from '../../utils/account/serverUrl';
import {createSessionPersistence} from './sessionPersistence';
import {createSignInActions} from './signInActions';
import {createSignOutQueue} from './signOutQueue';

/**
 * Holds who is signed in, and opens and closes that user's scope.
 *
 * status is 'restoring', 'signedOut' or 'signedIn', and stores is null unless signed in.
 * user outlives a sign-out, for the callbacks of the closing scope that still read it.
 * notice is {code, email} after a sign-out that the server forced.
 */
export const createSessionStore = ({
  api: {sessionApi},
  services,
  defaultServerUrl,
  createScope,
  allowsHttp = __DEV__,
}) =>
  createStore((set, get) => {
    const {reportError} = services.errorReporter;
    const persistence = createSessionPersistence(services);
    const {enqueueSignOut} = createSignOutQueue({sessionApi, services});
    let scope = null;
    let scopeClosing = null;
    let isStarting = false;

    // A session that an earlier release stored has no signOutToken until its next renewal.
    const revokeSession = ({token, signOutToken}) =>
      enqueueSignOut({
        serverUrl: get().serverUrl,
        token: signOutToken ?? token,
      });

    const openScope = async ({token, signOutToken, user}) => {
      set({token, signOutToken, user, notice: null});
      const openingScope = createScope(user.id);
      scope = openingScope;
      await openingScope.start();
      if (scope === openingScope) {
        set({status: 'signedIn', stores: openingScope.stores});
      }
    };

    const closeScope = ({keepOutbox, notice}) => {
      const closingScope = scope;
      scope = null;
      set({
        status: 'signedOut',
        stores: null,
        token: null,
        signOutToken: null,
        notice,
      });
      scopeClosing = Promise.all([
        persistence.eraseSession().catch(reportError),
        closingScope.dispose({keepOutbox}).catch(reportError),
      ]);
      return scopeClosing;
    };

    // Of two sign-ins that overlap, such as a password and a scanned code, the first wins.
    const startSession = async credentials => {
      if (isStarting || scope) {
        await revokeSession(credentials);
        return;
      }
      isStarting = true;
      try {
        await scopeClosing;
        await persistence.erasePreviousUser(credentials.user.id);
        await persistence.writeSession(credentials);
        await openScope(credentials);
      } finally {
        isStarting = false;
      }
    };

    const restoreSession = async () => {
      try {
        set({
          serverUrl: (await persistence.readServerUrl()) ?? defaultServerUrl,
        });
        const credentials = await persistence.readSession();
        await (credentials
          ? openScope(credentials)
          : set({status: 'signedOut'}));
      } catch (error) {
        reportError(error);
        set({status: 'signedOut'});
      }
    };

    const changeServerUrl = async input => {
      const serverUrl = parseServerUrl(input, {allowsHttp});
      if (!(await sessionApi.checkServer(serverUrl))) {
        throw new ApiError({code: 'server_not_found'});
      }
      await persistence.writeServerUrl(serverUrl);
      set({serverUrl});
    };

    /** Renews the token and reloads the user. */
    const refreshUser = async () => {
      const requestScope = scope;
      const renewed = await requestScope?.api.sessionApi.renewSession();
      const isCurrent = renewed && scope === requestScope;
      if (isCurrent && !isEqual(renewed, pick(get(), Object.keys(renewed)))) {
        set(renewed);
        await persistence.writeSession(renewed);
      }
    };

    /** Shows changes at once, and reverts them if the server does not save them. */
    const updateUser = async changes => {
      const requestScope = scope;
      const mergeUser = fields =>
        scope === requestScope && set({user: {...get().user, ...fields}});
      const previousFields = pick(get().user, Object.keys(changes));
      mergeUser(changes);
      try {
        await requestScope.api.sessionApi.updateUser(changes);
      } catch (error) {
        mergeUser(previousFields);
        throw error;
      }
      // A refresh that overlapped the request may have restored the previous values.
      if (scope === requestScope) {
        mergeUser(changes);
        await persistence.writeUser(get().user);
      }
    };

    /** Handles the server's 401 or 402. Unsent messages wait for the same user. */
    const expireSession = async ({code}) => {
      if (scope) {
        const notice = {code, email: get().user.email};
        await Promise.all([
          // The server keeps the sessions of a lapsed plan.
          code === 'plan_lapsed' && revokeSession(get()),
          closeScope({keepOutbox: true, notice}),
        ]);
      }
    };

    /** Erases the user's data without waiting for the server, so it also works offline. */
    const signOut = async () => {
      if (scope) {
        await Promise.all([
          revokeSession(get()),
          closeScope({keepOutbox: false, notice: null}),
        ]);
      }
    };

    // A socket can stay open for longer than a token lasts.
    services.appState.subscribe(
      isActive => isActive && refreshUser().catch(reportError),
    );

    return {
      status: 'restoring',
      serverUrl: defaultServerUrl,
      token: null,
      signOutToken: null,
      user: null,
      stores: null,
      notice: null,
      ...createSignInActions({sessionApi, services, startSession}),
      restoreSession,
      changeServerUrl,
      refreshUser,
      updateUser,
      expireSession,
      signOut,
    };
  });
