import {createTestContext} from '../../testing/createTestContext';
import {createReachabilityStore} from './reachabilityStore';
import {createNetworkError} from './testing/createCallTestContext';

const SETTINGS = {doNotDisturb: {isEnabled: true}};

const createContext = getReachability =>
  createTestContext({api: {reachability: {getReachability}}});

test('is not loaded after a failed first request', async () => {
  const store = createReachabilityStore(
    createContext(() => Promise.reject(createNetworkError())),
  );

  await store.getState().hydrate();
  await store.getState().synchronize();

  expect(store.getState()).toMatchObject({
    isLoaded: false,
    error: {code: 'network_error'},
  });
});

test('is loaded from the cache after a relaunch', async () => {
  const context = createContext(async () => SETTINGS);
  await createReachabilityStore(context).getState().synchronize();
  const relaunchedStore = createReachabilityStore(context);

  await relaunchedStore.getState().hydrate();

  expect(relaunchedStore.getState()).toMatchObject({
    isLoaded: true,
    settings: SETTINGS,
  });
});
