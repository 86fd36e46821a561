import {useCallback} from 'react';
import {buildSearchParams} from '../../utils/contact/searchFilters';
import {usePagedList} from '../usePagedList';
import {useIsOffline, useStore} from '../useRuntime';

const TYPING_DELAY_MS = 150;

/** Returns the paged results of a query and its filters. A blank query has none. */
export const useSearchResults = ({query, type, person, period}) => {
  const fetchSearchPage = useStore('search', state => state.fetchSearchPage);
  const isOffline = useIsOffline();
  const fetchPage = useCallback(
    async (cursor, signal) =>
      query.trim() === ''
        ? {items: []}
        : fetchSearchPage(buildSearchParams({query, type, person, period}), {
            cursor,
            signal,
            isOffline,
          }),
    [fetchSearchPage, isOffline, query, type, person, period],
  );
  return usePagedList(fetchPage, {delayMs: TYPING_DELAY_MS});
};
