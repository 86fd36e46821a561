const ROUTES = [
  {id: 'Phone', type: 'earpiece'},
  {id: 'Speaker', type: 'speaker'},
];

/** Stands in for a phone with an earpiece and a speaker. The browser's output does not change. */
export const createAudioRouting = () => {
  const listeners = new Set();

  return {
    listRoutes: async () => ROUTES,
    selectRoute: async (callId, route) =>
      listeners.forEach(listener => listener(route.type)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setProximityEnabled: () => {},
    setKeepScreenOn: () => {},
  };
};
