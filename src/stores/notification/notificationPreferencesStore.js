import {createStore} from 'zustand/vanilla';

const CACHE_KEY = 'notificationPreferences';

/** preferences is {calls, chats, texts, previews}, or null until it is first loaded. */
export const createNotificationPreferencesStore = ({api, cache}) =>
  createStore((set, get) => {
    const setValue = (name, isOn) =>
      set({preferences: {...get().preferences, [name]: isOn}});

    return {
      preferences: null,
      error: null,

      hydrate: async () => set({preferences: await cache.readItem(CACHE_KEY)}),

      loadPreferences: async () => {
        const previous = get().preferences;
        set({error: null});
        try {
          const preferences = await api.notifications.getPreferences();
          // A switch that was flipped during the request is newer than the response.
          if (get().preferences === previous) {
            set({preferences});
            await cache.writeItem(CACHE_KEY, preferences);
          }
        } catch (error) {
          set({error});
        }
      },

      /** Shows the change at once, and reverts it if the server does not save it. */
      setPreference: async (name, isOn) => {
        setValue(name, isOn);
        try {
          await api.notifications.updatePreferences({[name]: isOn});
        } catch (error) {
          setValue(name, !isOn);
          throw error;
        }
        await cache.writeItem(CACHE_KEY, get().preferences);
      },
    };
  });
