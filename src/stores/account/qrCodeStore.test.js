import {createTestContext} from '../../testing/createTestContext';
import {createQrCodeStore} from './qrCodeStore';

const createTestStore = () =>
  createQrCodeStore(
    createTestContext({
      api: {
        devicesApi: {
          createQrCode: async () => ({image: 'AAAA', expiresInSec: 600}),
        },
      },
    }),
  );

beforeEach(() => jest.useFakeTimers());

test('hides the code once it expires', async () => {
  const store = createTestStore();
  await store.getState().createQrCode();

  jest.advanceTimersByTime(600_000);

  expect(store.getState()).toMatchObject({qrCode: null, isExpired: true});
});

test('drops a code that arrives after the screen has closed', async () => {
  const store = createTestStore();

  const request = store.getState().createQrCode();
  store.getState().discardQrCode();
  await request;

  expect(store.getState().qrCode).toBeNull();
});
