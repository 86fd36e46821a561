import mitt from 'mitt';

/** A PushService whose events a test emits. launchTarget is reported as the press that launched the app. */
export const createFakePushService = ({launchTarget} = {}) => {
  const emitter = mitt();
  const subscribe = (type, listener) => {
    emitter.on(type, listener);
    return () => emitter.off(type, listener);
  };

  return {
    registerDevice: async () => `fake-push-token-${crypto.randomUUID()}`,
    onMessage: listener => subscribe('message', listener),
    onOpen: listener => {
      if (launchTarget) {
        listener(launchTarget);
      }
      return subscribe('open', listener);
    },
    emitMessage: notification => emitter.emit('message', notification),
    emitOpen: target => emitter.emit('open', target),
  };
};
