import {createStore} from 'zustand/vanilla';

/**
 * Keeps the socket connected while the phone has a network.
 * status is 'connecting', 'online' or 'offline'. It turns 'offline' only when the network
 * is gone or an attempt has failed, so a quick reconnect shows no banner.
 */
export const createConnectionStore = ({socket, services, onDispose}) =>
  createStore((set, get) => {
    const connect = () => {
      if (get().status === 'online') {
        set({status: 'connecting'});
      }
      socket.connect();
    };

    // A socket opened on the previous network would stay silent until its idle timeout.
    const handleNetworkChange = ({isConnected}) => {
      if (isConnected) {
        connect();
        return;
      }
      socket.disconnect();
      set({status: 'offline'});
    };

    const handleActivityChange = isActive => {
      if (isActive && get().status === 'offline') {
        connect();
      }
    };

    socket.subscribe('socket:open', () => set({status: 'online'}));
    socket.subscribe('socket:close', ({wasOpen}) =>
      set({status: wasOpen ? 'connecting' : 'offline'}),
    );

    return {
      status: 'connecting',

      startConnection: () => {
        onDispose(services.connectivity.subscribe(handleNetworkChange));
        onDispose(services.appState.subscribe(handleActivityChange));
        onDispose(socket.disconnect);
      },
    };
  });
