import sortBy from 'lodash/sortBy';
import {createStore} from 'zustand/vanilla';

/** The user's signed-in devices, this one first. sessions is null until the first load. */
export const createDevicesStore = ({api: {devicesApi}}) =>
  createStore(set => ({
    sessions: null,
    error: null,

    loadSessions: async () => {
      set({error: null});
      try {
        const {sessions} = await devicesApi.listSessions();
        set({sessions: sortBy(sessions, ({isCurrent}) => !isCurrent)});
      } catch (error) {
        set({error});
      }
    },

    revokeSession: async sessionId => {
      await devicesApi.revokeSession(sessionId).catch(error => {
        // not_found means that the device has already signed out.
        if (error.code !== 'not_found') {
          throw error;
        }
      });
      set(({sessions}) => ({
        sessions: sessions.filter(({id}) => id !== sessionId),
      }));
    },
  }));
