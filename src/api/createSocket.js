import mitt from 'mitt';

// The server sends a heartbeat every 25 s.
export const IDLE_TIMEOUT_MS = 60000;
export const CONNECT_TIMEOUT_MS = 10000;
const MIN_RECONNECT_DELAY_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 8000;

/** Exponential backoff with jitter, so phones do not all reconnect at once. */
const getReconnectDelayMs = failureCount =>
  Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount) *
  (0.5 + Math.random() / 2);

/**
 * Creates the realtime connection, which reconnects between connect() and disconnect().
 * Besides the server's frame types, subscribers can receive 'socket:open' and
 * 'socket:close' ({code, wasOpen}).
 */
export const createSocket = ({getCredentials, WebSocketClass = WebSocket}) => {
  const emitter = mitt();
  let connection = null;
  let isOpen = false;
  let failureCount = 0;
  let timer = null;

  const setTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const disconnect = () => {
    clearTimeout(timer);
    if (connection) {
      connection.onopen = connection.onmessage = connection.onclose = null;
      connection.close();
    }
    connection = null;
    isOpen = false;
  };

  const send = (type, data) => {
    if (isOpen) {
      connection.send(JSON.stringify({type, data}));
    }
    return isOpen;
  };

  const handleClose = event => {
    const wasOpen = isOpen;
    disconnect();
    setTimer(connect, getReconnectDelayMs(failureCount++));
    emitter.emit('socket:close', {code: event?.code, wasOpen});
  };

  const handleOpen = () => {
    isOpen = true;
    failureCount = 0;
    setTimer(handleClose, IDLE_TIMEOUT_MS);
    emitter.emit('socket:open');
  };

  const handleMessage = event => {
    setTimer(handleClose, IDLE_TIMEOUT_MS);
    const {type, data} = JSON.parse(event.data);
    if (type === 'heartbeat') {
      send('heartbeat');
    }
    emitter.emit(type, data);
  };

  /** Opens a new connection at once, replacing any current one. */
  const connect = () => {
    disconnect();
    const {serverUrl, token} = getCredentials();
    connection = new WebSocketClass(`${serverUrl.replace(/^http/, 'ws')}/ws`, [
      'bearer',
      token,
    ]);
    connection.onopen = handleOpen;
    connection.onmessage = handleMessage;
    connection.onclose = handleClose;
    setTimer(handleClose, CONNECT_TIMEOUT_MS);
  };

  return {
    connect,
    disconnect,
    /** Returns false, and sends nothing, while the connection is not open. */
    send,
    /** Returns a function that removes the subscription. */
    subscribe: (type, handler) => {
      emitter.on(type, handler);
      return () => emitter.off(type, handler);
    },
    removeSubscriptions: () => emitter.all.clear(),
  };
};
