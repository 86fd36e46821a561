import NetInfo from '@react-native-community/netinfo';

// The library's default probe contacts a third party; the socket is Ringwell's reachability test.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity = {
  /**
   * Calls listener with {isConnected} for the current network and for each later one.
   * Returns a function that unsubscribes.
   */
  subscribe: listener => {
    let previousType = null;
    return NetInfo.addEventListener(({type}) => {
      // NetInfo also reports changes of reachability and cellular generation.
      if (type !== previousType) {
        previousType = type;
        // Its isConnected is false for the type 'unknown', which Android gives at launch and for
        // a transport that NetInfo does not list, such as USB.
        listener({isConnected: type !== 'none'});
      }
    });
  },
};
