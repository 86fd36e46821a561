import {createCoalescedTask} from '../createCoalescedTask';

/**
 * Returns the state and actions of a short list that is cached and always fetched whole.
 * toState maps the list to the store's own fields.
 */
export const createCachedList = ({
  cache,
  set,
  cacheKey,
  fetchList,
  toState,
}) => ({
  ...toState([]),
  isLoaded: false,
  error: null,

  hydrate: async () => {
    const list = await cache.readItem(cacheKey);
    if (list) {
      set({...toState(list), isLoaded: true});
    }
  },

  synchronize: createCoalescedTask(async () => {
    set({error: null});
    try {
      const list = await fetchList();
      set({...toState(list), isLoaded: true});
      await cache.writeItem(cacheKey, list);
    } catch (error) {
      set({error});
    }
  }),
});
