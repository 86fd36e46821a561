import {createStore} from 'zustand/vanilla';
import {selectCurrentCall} from './callSelectors';

/** Also true when a video call connects: the system drops a route selected before it created the call. */
const isVideoStarting = (call, previousCall) =>
  Boolean(call?.isVideo) &&
  (!previousCall?.isVideo ||
    (previousCall.state === 'ringing' && call.state === 'active'));

/** Where the call's audio plays, and the screen behaviour that follows from it. */
export const createAudioRouteStore = ({services, onDispose}, {calls}) => {
  const {audioRouting} = services;
  const getCurrentCall = () => selectCurrentCall(calls.getState());
  const reportError = error => calls.getState().reportError(error);

  const store = createStore((set, get) => ({
    routeType: 'earpiece',
    routes: [],

    /** Resolves to the routes that exist now: a headset can connect at any time. */
    loadRoutes: async () => {
      await audioRouting
        .listRoutes()
        .then(routes => set({routes}), reportError);
      return get().routes;
    },

    selectRouteType: async routeType => {
      const routes = await get().loadRoutes();
      const route = routes.find(({type}) => type === routeType);
      const call = getCurrentCall();
      if (route && call) {
        await audioRouting.selectRoute(call.id, route).catch(reportError);
      }
    },
  }));

  const updateProximitySensor = () => {
    const call = getCurrentCall();
    const isEarpiece = store.getState().routeType === 'earpiece';
    audioRouting.setProximityEnabled(
      Boolean(call) && isEarpiece && !call.isVideo,
    );
  };

  const handleCallsChange = (state, previousState) => {
    const call = selectCurrentCall(state);
    const previousCall = selectCurrentCall(previousState);
    const isVideo = Boolean(call?.isVideo);
    if (isVideo !== Boolean(previousCall?.isVideo)) {
      audioRouting.setKeepScreenOn(isVideo);
    }
    if (
      isVideoStarting(call, previousCall) &&
      store.getState().routeType === 'earpiece'
    ) {
      store.getState().selectRouteType('speaker');
    }
    if (previousCall && !call) {
      store.setState({routeType: 'earpiece'});
    }
    updateProximitySensor();
  };

  onDispose(calls.subscribe(handleCallsChange));
  onDispose(
    audioRouting.subscribe(routeType => {
      if (getCurrentCall()) {
        store.setState({routeType});
        updateProximitySensor();
      }
    }),
  );
  onDispose(() => {
    audioRouting.setProximityEnabled(false);
    audioRouting.setKeepScreenOn(false);
  });

  return store;
};
