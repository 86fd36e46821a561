import {ApiError} from '../../api/ApiError';
import {createTestContext} from '../../testing/createTestContext';
import {createDevicesStore} from './devicesStore';

const TABLET = {id: 'tablet', isCurrent: false};
const PHONE = {id: 'phone', isCurrent: true};

const loadTestStore = async () => {
  const devicesApi = {
    listSessions: async () => ({sessions: [TABLET, PHONE]}),
    revokeSession: jest.fn(),
  };
  const store = createDevicesStore(createTestContext({api: {devicesApi}}));
  await store.getState().loadSessions();
  return {devicesApi, store};
};

test('lists this device before a newer one', async () => {
  const {store} = await loadTestStore();

  expect(store.getState().sessions).toEqual([PHONE, TABLET]);
});

test('removes a device that had already signed out', async () => {
  const {devicesApi, store} = await loadTestStore();
  devicesApi.revokeSession.mockRejectedValue(new ApiError({code: 'not_found'}));

  await store.getState().revokeSession(TABLET.id);

  expect(store.getState().sessions).toEqual([PHONE]);
});
