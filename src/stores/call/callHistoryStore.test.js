import {createTestContext} from '../../testing/createTestContext';
import {createCallHistoryStore} from './callHistoryStore';
import {createNetworkError} from './testing/createCallTestContext';

const createRecord = (id, hour) => ({
  id,
  startedAt: `2026-03-02T${hour}:00:00Z`,
});

const createHistory = page => {
  const listCalls = jest.fn(async () => ({unseenMissedCount: 0, ...page}));
  const context = createTestContext({
    api: {callHistory: {listCalls}},
    services: {fileSystem: {deleteCachedFile: jest.fn(async () => {})}},
  });
  const store = createCallHistoryStore(context);
  const listIds = () => store.getState().records.map(({id}) => id);
  return {context, listCalls, store, listIds};
};

test('reads the cached history with no request', async () => {
  const {context, store} = createHistory({calls: [createRecord('a', 10)]});
  await store.getState().synchronize();
  const relaunchedStore = createCallHistoryStore(context);

  await relaunchedStore.getState().hydrate();

  expect(relaunchedStore.getState().records).toEqual([createRecord('a', 10)]);
});

test('keeps its rows when a refresh fails', async () => {
  const {listCalls, store, listIds} = createHistory({
    calls: [createRecord('a', 10)],
  });
  await store.getState().synchronize();
  listCalls.mockRejectedValue(createNetworkError());

  await store.getState().synchronize();

  expect(listIds()).toEqual(['a']);
});

test('lists a call once when its event repeats', () => {
  const {context, listIds} = createHistory();
  const update = {call: createRecord('a', 10), unseenMissedCount: 1};

  context.socket.receiveFrame('call:history', update);
  context.socket.receiveFrame('call:history', update);

  expect(listIds()).toEqual(['a']);
});

test('keeps a call that ends while an older page is loading', async () => {
  const {context, store, listIds} = createHistory({
    calls: [createRecord('a', 10)],
  });

  const refresh = store.getState().synchronize();
  context.socket.receiveFrame('call:history', {
    call: createRecord('b', 11),
    unseenMissedCount: 1,
  });
  await refresh;

  expect(listIds()).toEqual(['b', 'a']);
});

test('appends the next page', async () => {
  const {listCalls, store, listIds} = createHistory({
    calls: [createRecord('b', 11)],
    nextCursor: 'b',
  });
  await store.getState().synchronize();
  listCalls.mockResolvedValue({calls: [createRecord('a', 10)]});

  await store.getState().loadMore();

  expect(listIds()).toEqual(['b', 'a']);
});

describe('the downloaded copy of a voicemail', () => {
  const RECORD = createRecord('a', 10);

  const loadVoicemail = async () => {
    const history = createHistory({
      calls: [{...RECORD, voicemail: {isHeard: false}}],
    });
    await history.store.getState().synchronize();
    return {...history, ...history.context.services.fileSystem};
  };

  test('is deleted with the voicemail', async () => {
    const {context, deleteCachedFile} = await loadVoicemail();

    context.socket.receiveFrame('call:history', {call: RECORD});

    expect(deleteCachedFile).toHaveBeenCalledWith('voicemail-a');
  });

  test('is deleted when a refresh finds the voicemail gone', async () => {
    const {listCalls, store, deleteCachedFile} = await loadVoicemail();
    listCalls.mockResolvedValue({calls: [RECORD]});

    await store.getState().synchronize();

    expect(deleteCachedFile).toHaveBeenCalledWith('voicemail-a');
  });

  test('is kept when the voicemail is marked as heard', async () => {
    const {context, deleteCachedFile} = await loadVoicemail();

    context.socket.receiveFrame('call:history', {
      call: {...RECORD, voicemail: {isHeard: true}},
    });

    expect(deleteCachedFile).not.toHaveBeenCalled();
  });
});
