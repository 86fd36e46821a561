import {createTestContext} from '../testing/createTestContext';
import {createConnectionStore} from './connectionStore';

const startOnlineStore = () => {
  const context = createTestContext();
  const store = createConnectionStore(context);
  store.getState().startConnection();
  context.socket.receiveFrame('socket:open');
  const [[changeNetwork]] = context.services.connectivity.subscribe.mock.calls;
  return {socket: context.socket, store, changeNetwork};
};

test('turns offline as soon as the network is gone', () => {
  const {store, changeNetwork} = startOnlineStore();

  changeNetwork({isConnected: false});

  expect(store.getState().status).toBe('offline');
});

test('opens a new connection when the network changes', () => {
  const {socket, changeNetwork} = startOnlineStore();

  changeNetwork({isConnected: true});

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('shows connecting, not offline, when an open connection drops', () => {
  const {socket, store} = startOnlineStore();

  socket.receiveFrame('socket:close', {wasOpen: true});

  expect(store.getState().status).toBe('connecting');
});

test('turns offline when a connection attempt fails', () => {
  const {socket, store} = startOnlineStore();

  socket.receiveFrame('socket:close', {wasOpen: false});

  expect(store.getState().status).toBe('offline');
});
