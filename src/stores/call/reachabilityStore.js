import {createStore} from 'zustand/vanilla';
import {createId} from '../../utils/createId';
import {downloadAudio} from './downloadAudio';

const CACHE_KEY = 'reachability';

const DEFAULT_SETTINGS = {
  doNotDisturb: {isEnabled: false},
  ringsMobile: false,
  emailsMissedCalls: false,
};

/** Do-not-disturb, the voicemail greeting and "Also ring my mobile". Actions reject with ApiError. */
export const createReachabilityStore = context =>
  createStore((set, get) => {
    const {api, socket, cache, onDispose} = context;

    const applySettings = async settings => {
      set({
        settings,
        isLoaded: true,
        error: null,
        greetingCacheKey: createId(),
      });
      await cache.writeItem(CACHE_KEY, settings);
    };

    const applyVerificationResult = ({e164, isVerified}) => {
      const {verification} = get();
      if (verification?.e164 === e164) {
        set({
          verification: isVerified ? null : {...verification, hasFailed: true},
        });
      }
    };

    const synchronize = () => {
      set({error: null});
      return api.reachability
        .getReachability()
        .then(applySettings, error => set({error}));
    };

    onDispose(socket.subscribe('reachability:update', applySettings));
    onDispose(socket.subscribe('mobile:verification', applyVerificationResult));

    return {
      settings: DEFAULT_SETTINGS,
      /** {e164, code, hasFailed} while a mobile number is being verified. */
      verification: null,
      /** Changes with the settings, since a new greeting has the URL of the old one. */
      greetingCacheKey: createId(),
      isLoaded: false,
      error: null,

      hydrate: async () => {
        const settings = await cache.readItem(CACHE_KEY);
        if (settings) {
          set({settings, isLoaded: true});
        }
      },

      synchronize,

      updateSettings: changes =>
        api.reachability.updateReachability(changes).then(applySettings),

      verifyMobile: async number =>
        set({verification: await api.reachability.verifyMobile(number)}),

      clearVerification: () => set({verification: null}),

      deleteMobile: () => api.reachability.deleteMobile().then(applySettings),

      /** Resolves to the URI of a local copy of the personal greeting. */
      downloadGreeting: () =>
        downloadAudio(
          context,
          api.reachability.getGreetingPath(),
          `greeting-${get().greetingCacheKey}`,
        ),

      deleteGreeting: () => api.reachability.deleteGreeting().then(synchronize),
    };
  });
