import keyBy from 'lodash/keyBy';
import {createStore} from 'zustand/vanilla';
import {createCachedList} from './createCachedList';

/** The user's blocked numbers. Every write needs a connection, and rejects with ApiError. */
export const createBlockListStore = ({api, socket, cache, stores, onDispose}) =>
  createStore((set, get) => {
    const list = createCachedList({
      cache,
      set,
      cacheKey: 'blockList',
      fetchList: async () => (await api.blockList.listEntries()).entries,
      toState: entries => ({entries, entriesByNumber: keyBy(entries, 'e164')}),
    });

    const unblockNumbers = async numbers => {
      const entries = numbers.flatMap(
        e164 => get().entriesByNumber[e164] ?? [],
      );
      await Promise.all(entries.map(({id}) => api.blockList.deleteEntry(id)));
      await list.synchronize();
    };

    onDispose(socket.subscribe('blocks:changed', () => list.synchronize()));

    return {
      ...list,
      blockNumber: async e164 => {
        await api.blockList.blockNumber(e164);
        await list.synchronize();
      },
      blockContact: async contactId => {
        await stores.contacts.getState().sendPendingWrites();
        await api.blockList.blockContact(contactId);
        await list.synchronize();
      },
      unblockNumbers,
      unblockNumber: e164 => unblockNumbers([e164]),
      fetchAttemptPage: async cursor => {
        const {attempts, nextCursor} = await api.blockList.listAttempts(cursor);
        return {items: attempts, nextCursor};
      },
    };
  });
