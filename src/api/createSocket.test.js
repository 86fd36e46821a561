import {
  CONNECT_TIMEOUT_MS,
  createSocket,
  IDLE_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
} from './createSocket';

const connectSocket = () => {
  const connections = [];
  class FakeWebSocket {
    send = jest.fn();
    close = jest.fn();

    constructor(url, protocols) {
      connections.push(Object.assign(this, {url, protocols}));
    }
  }
  const socket = createSocket({
    getCredentials: () => ({
      serverUrl: 'https://ringwell.test',
      token: 'secret',
    }),
    WebSocketClass: FakeWebSocket,
  });
  socket.connect();
  return {socket, connections};
};

const receiveFrame = (connection, frame) =>
  connection.onmessage({data: JSON.stringify(frame)});

beforeEach(() => jest.useFakeTimers());

test('sends the token as a subprotocol, not in the URL', () => {
  const {connections} = connectSocket();

  expect(connections[0]).toMatchObject({
    url: 'wss://ringwell.test/ws',
    protocols: ['bearer', 'secret'],
  });
});

test('refuses to send before the connection is open', () => {
  const {socket} = connectSocket();

  expect(socket.send('typing', {})).toBe(false);
});

test('passes a frame to the subscribers of its type', () => {
  const {socket, connections} = connectSocket();
  const handleFrame = jest.fn();
  socket.subscribe('message:new', handleFrame);

  receiveFrame(connections[0], {type: 'message:new', data: {id: 'a'}});

  expect(handleFrame).toHaveBeenCalledWith({id: 'a'});
});

test('answers a heartbeat', () => {
  const {connections} = connectSocket();
  connections[0].onopen();

  receiveFrame(connections[0], {type: 'heartbeat'});

  expect(connections[0].send).toHaveBeenCalledWith('{"type":"heartbeat"}');
});

test('reconnects after the server closes the connection', () => {
  const {connections} = connectSocket();

  connections[0].onclose({code: 1012});
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(2);
});

test('closes a connection that stays silent past the idle timeout', () => {
  const {connections} = connectSocket();
  connections[0].onopen();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(connections[0].close).toHaveBeenCalled();
});

test('abandons a handshake that never completes', () => {
  const {connections} = connectSocket();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS);

  expect(connections[0].close).toHaveBeenCalled();
});

test('does not reconnect after disconnect', () => {
  const {socket, connections} = connectSocket();
  connections[0].onclose({code: 1006});

  socket.disconnect();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(1);
});
