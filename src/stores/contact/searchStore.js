import {createStore} from 'zustand/vanilla';
import {filterColleagues} from '../../utils/contact/directorySearch';
import {listCachedHistory} from './listCachedHistory';
import {includesPeople, searchCache} from './searchCache';

const CACHE_KEY = 'recentSearches';
const MAX_RECENT_QUERY_COUNT = 6;
const OVERVIEW_ROW_COUNT = 4;
const SECTIONS_BY_TYPE = {
  contacts: 'contacts',
  messages: 'messages',
  files: 'messages',
  calls: 'calls',
};

const createRow = (section, rowType, key, value) => ({
  section,
  rowType,
  key,
  value,
});

const listRows = (results, colleagues) => ({
  contacts: [
    ...colleagues.map(colleague =>
      createRow('contacts', 'colleague', colleague.id, colleague),
    ),
    ...results.contacts.items.map(contact =>
      createRow('contacts', 'contact', contact.id, contact),
    ),
  ],
  messages: results.messages.items.map(message =>
    createRow('messages', 'message', message.id, message),
  ),
  calls: results.calls.items.map(match =>
    createRow('calls', 'call', match.call.id, match),
  ),
});

/** Keeps the first rows of each section, followed by a 'more' row where there are others. */
const listOverviewRows = rowsBySection =>
  Object.entries(rowsBySection).flatMap(([section, rows]) =>
    rows.length > OVERVIEW_ROW_COUNT
      ? [
          ...rows.slice(0, OVERVIEW_ROW_COUNT),
          createRow(section, 'more', `more:${section}`),
        ]
      : rows,
  );

/** Search, party history and the recent queries. With isOffline, a fetch reads the cache. */
export const createSearchStore = ({api, cache, stores}) =>
  createStore((set, get) => {
    const setRecentQueries = recentQueries => {
      set({recentQueries});
      return cache.writeItem(CACHE_KEY, recentQueries);
    };

    return {
      recentQueries: [],

      hydrate: async () =>
        set({recentQueries: (await cache.readItem(CACHE_KEY)) ?? []}),
      saveQuery: query =>
        setRecentQueries(
          [...new Set([query.trim(), ...get().recentQueries])].slice(
            0,
            MAX_RECENT_QUERY_COUNT,
          ),
        ),
      clearRecentQueries: () => setRecentQueries([]),

      /** Resolves to {items, nextCursor}. An item is {section, rowType, key, value}. */
      fetchSearchPage: async (params, {cursor, signal, isOffline}) => {
        const results = isOffline
          ? await searchCache(stores, params)
          : await api.search.search({...params, cursor}, signal);
        const colleagues =
          cursor === undefined && includesPeople(params)
            ? filterColleagues(
                stores.colleagues.getState().activeColleagues,
                params.query,
              )
            : [];
        const rowsBySection = listRows(results, colleagues);
        const section = SECTIONS_BY_TYPE[params.type];
        return section
          ? {
              items: rowsBySection[section],
              nextCursor: results[section].nextCursor,
            }
          : {items: listOverviewRows(rowsBySection)};
      },

      /** party is {userId} or {numbers}. Resolves to a PartyHistoryPage. */
      fetchHistoryPage: async (party, {cursor, signal, isOffline}) => {
        if (party.numbers?.length === 0) {
          return {items: []};
        }
        return isOffline
          ? listCachedHistory(stores, party)
          : api.search.listHistory({...party, cursor}, signal);
      },
    };
  });
