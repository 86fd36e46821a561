import {createStore} from 'zustand/vanilla';
import {createCallCommands} from './callCommands';
import {createCallRegistry} from './callRegistry';

/** The calls on this phone, as the server reports them, and the user's commands on them. */
export const createCallsStore = context => {
  const {api, socket, services, onDispose} = context;

  return createStore((set, get) => {
    let callIdsAtSynchronization = [];

    /** A failed request is repeated when `call:list` shows that the call still exists. */
    const requestEnd = callId =>
      api.calls.endCall(callId).catch(error => {
        if (!error.isRetryable && error.code !== 'call_not_found') {
          set({lastError: error});
        }
      });

    const registry = createCallRegistry({
      get,
      set,
      onAbandonedCall: requestEnd,
    });

    const applyCallList = ({calls}) => {
      // A call confirmed after `call:sync` was sent may be newer than the list.
      callIdsAtSynchronization
        .filter(callId => !calls.some(call => call.id === callId))
        .forEach(callId => registry.removeCall(callId, 'connection_lost'));
      calls.forEach(registry.applySnapshot);
    };

    onDispose(socket.subscribe('call:incoming', registry.applySnapshot));
    onDispose(socket.subscribe('call:state', registry.applySnapshot));
    onDispose(socket.subscribe('call:list', applyCallList));
    onDispose(() =>
      Object.keys(get().callsById).forEach(callId =>
        registry.abandonCall(callId, 'signed_out'),
      ),
    );

    return {
      callsById: {},
      isMutedByCallId: {},
      acceptedCallId: null,
      focusedCallId: null,
      /** {callId, consultationCallId} of the latest attended transfer. */
      transfer: null,
      lastEndedCall: null,
      lastParkedSlot: null,
      lastError: null,

      ...createCallCommands({context, registry, get, set}),

      synchronize: () => {
        callIdsAtSynchronization = registry.listConfirmedCallIds();
        socket.send('call:sync');
      },

      /** Declines, cancels or hangs up. The call ends on this phone at once, also offline. */
      hangUpCall: async (callId, endReason = 'hung_up') => {
        if (get().callsById[callId]) {
          registry.abandonCall(callId, endReason);
          await requestEnd(callId);
        }
      },

      /** Resolves to null on a locked phone, whose screen anyone can read. */
      loadCallerContext: async callId =>
        (await services.lockScreen.isLocked())
          ? null
          : api.calls.getCallerContext(callId),

      reportError: error => set({lastError: error}),
    };
  });
};
