import NetInfo from '@react-native-community/netinfo';

// The library's default probe contacts a third party; the socket is Ringwell's reachability test.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity = {
  /**
   * Calls listener with {isConnected} for the current network and for each later one.
   * Returns a function that unsubscribes.
   */
  subscribe: listener => {
    let previousNetwork = null;
    return NetInfo.addEventListener(({type, isConnected}) => {
      // NetInfo also reports changes of signal strength.
      const network = `${type}:${isConnected}`;
      if (network !== previousNetwork) {
        previousNetwork = network;
        listener({isConnected: isConnected !== false});
      }
    });
  },
};
