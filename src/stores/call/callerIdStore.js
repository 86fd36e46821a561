import {createStore} from 'zustand/vanilla';

const CACHE_KEY = 'callerId';

/** Returns the chosen company number, or the first when the user may no longer use it. */
export const getCallerIdNumber = (companyNumbers, selectedE164) =>
  companyNumbers.find(({e164}) => e164 === selectedE164) ?? companyNumbers[0];

/** The company number that outside calls from this phone show. */
export const createCallerIdStore = ({cache, session}) =>
  createStore((set, get) => ({
    selectedE164: null,

    hydrate: async () => set({selectedE164: await cache.readItem(CACHE_KEY)}),

    selectNumber: async selectedE164 => {
      set({selectedE164});
      await cache.writeItem(CACHE_KEY, selectedE164);
    },

    getSelectedNumber: () =>
      getCallerIdNumber(
        session.getState().user.companyNumbers,
        get().selectedE164,
      ),
  }));
