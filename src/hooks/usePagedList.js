import {useCallback, useEffect, useRef, useState} from 'react';

const INITIAL_STATE = {
  items: [],
  nextCursor: undefined,
  isLoading: true,
  isLoadingMore: false,
  error: null,
};

/**
 * Loads a list through fetchPage(cursor, signal), which resolves to {items, nextCursor}.
 * A new fetchPage cancels the request in flight and starts over after delayMs; the previous
 * items stay until then. After a failure, retry repeats the request that failed.
 */
export const usePagedList = (fetchPage, {delayMs = 0} = {}) => {
  const [state, setState] = useState(INITIAL_STATE);
  const controllerRef = useRef(null);

  const loadPage = useCallback(
    async cursor => {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      const isFirstPage = cursor === undefined;
      setState(previous => ({
        ...previous,
        isLoading: isFirstPage,
        isLoadingMore: !isFirstPage,
        error: null,
      }));
      const {page, error = null} = await fetchPage(
        cursor,
        controller.signal,
      ).then(
        result => ({page: result}),
        failure => ({error: failure}),
      );
      if (!controller.signal.aborted) {
        setState(previous => ({
          items: [
            ...(isFirstPage ? [] : previous.items),
            ...(page?.items ?? []),
          ],
          nextCursor: page ? page.nextCursor : cursor,
          isLoading: false,
          isLoadingMore: false,
          error,
        }));
      }
    },
    [fetchPage],
  );

  useEffect(() => {
    setState(previous => ({...previous, isLoading: true, error: null}));
    const timer = setTimeout(loadPage, delayMs);
    return () => {
      clearTimeout(timer);
      controllerRef.current?.abort();
    };
  }, [loadPage, delayMs]);

  const canLoadMore =
    state.nextCursor !== undefined &&
    !state.isLoading &&
    !state.isLoadingMore &&
    !state.error;
  return {
    ...state,
    loadMore: () => canLoadMore && loadPage(state.nextCursor),
    retry: () => loadPage(state.nextCursor),
    reload: useCallback(() => loadPage(), [loadPage]),
  };
};
