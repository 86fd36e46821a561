import keyBy from 'lodash/keyBy';
import {createStore} from 'zustand/vanilla';
import {sortByName} from '../../utils/contact/directory';
import {createCoalescedTask} from '../createCoalescedTask';
import {createCachedList} from './createCachedList';

const indexPresence = presence =>
  Object.fromEntries(presence.map(({userId, status}) => [userId, status]));

export const selectPresence = userId => state =>
  state.presenceByUserId[userId] ?? 'offline';

/**
 * The organization's users and their presence. colleaguesById holds everyone, so that old
 * messages keep their names; activeColleagues holds the others who can be reached, by name.
 */
export const createColleaguesStore = ({
  api,
  socket,
  cache,
  userId,
  onDispose,
}) =>
  createStore((set, get) => {
    // Updates that arrive during a request, whose response may predate them.
    let livePresence = {};
    const requestedUserIds = new Set();

    const list = createCachedList({
      cache,
      set,
      cacheKey: 'colleagues',
      fetchList: async () => (await api.colleagues.listColleagues()).colleagues,
      toState: colleagues => ({
        colleaguesById: keyBy(colleagues, 'id'),
        activeColleagues: sortByName(
          colleagues.filter(({id, isActive}) => isActive && id !== userId),
        ),
      }),
    });

    const loadPresence = createCoalescedTask(async () => {
      livePresence = {};
      try {
        const {presence} = await api.colleagues.listPresence();
        set({presenceByUserId: {...indexPresence(presence), ...livePresence}});
      } catch (error) {
        set({error});
      }
    });

    /** Fetches the list again, once per id, when someone appears who was added since. */
    const loadColleague = async colleagueId => {
      if (
        get().isLoaded &&
        !get().colleaguesById[colleagueId] &&
        !requestedUserIds.has(colleagueId)
      ) {
        requestedUserIds.add(colleagueId);
        await list.synchronize();
      }
    };

    const applyPresenceUpdate = async ({presence, requiresReload}) => {
      const changes = indexPresence(presence);
      Object.assign(livePresence, changes);
      set({presenceByUserId: {...get().presenceByUserId, ...changes}});
      await Promise.all([
        requiresReload && loadPresence(),
        ...Object.keys(changes).map(loadColleague),
      ]);
    };

    onDispose(socket.subscribe('presence:update', applyPresenceUpdate));

    return {
      ...list,
      presenceByUserId: {},
      synchronize: () => Promise.all([list.synchronize(), loadPresence()]),
    };
  });
