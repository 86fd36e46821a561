import {act, renderHook, waitFor} from '@testing-library/react-native';
import {usePagedList} from './usePagedList';

const renderList = async fetchPage => {
  const view = renderHook(usePagedList, {initialProps: fetchPage});
  await waitFor(() => expect(fetchPage).toHaveBeenCalled());
  return view;
};

test('ignores a slow response to an earlier request', async () => {
  let resolveFirstPage;
  const {result, rerender} = await renderList(
    jest.fn(() => new Promise(resolve => (resolveFirstPage = resolve))),
  );
  rerender(async () => ({items: ['new']}));
  await waitFor(() => expect(result.current.isLoading).toBe(false));

  await act(async () => resolveFirstPage({items: ['old']}));

  expect(result.current.items).toEqual(['new']);
});

test('retries the page that failed and keeps the earlier ones', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({items: [1], nextCursor: 'next'})
    .mockRejectedValueOnce(new Error('network failure'))
    .mockImplementation(async cursor => ({items: [cursor]}));
  const {result} = await renderList(fetchPage);
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  await act(() => result.current.loadMore());

  await act(() => result.current.retry());

  expect(result.current).toMatchObject({items: [1, 'next'], error: null});
});
