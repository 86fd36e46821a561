import {createTestContext} from '../../testing/createTestContext';
import {createCallHistoryStore} from './callHistoryStore';
import {
  createNetworkError,
  flushPromises,
} from './testing/createCallTestContext';
import {createTranscriptsStore} from './transcriptsStore';

jest.useFakeTimers();

const RECORD = {
  id: 'call-1',
  transcriptId: 'transcript-1',
  startedAt: '2026-03-02T09:00:00Z',
};

const TRANSCRIPT = {
  status: 'ready',
  segments: [{startMs: 0, text: 'About the invoice'}],
};

const launchStores = async context => {
  const callHistory = createCallHistoryStore(context);
  const transcripts = createTranscriptsStore(context, {callHistory});
  await callHistory.getState().hydrate();
  await callHistory.getState().synchronize();
  return transcripts;
};

/** Opens the transcript of call-1 in an app whose history holds records. */
const openTranscript = async ({
  transcript = TRANSCRIPT,
  records = [RECORD],
} = {}) => {
  const context = createTestContext({
    api: {
      callHistory: {listCalls: jest.fn(async () => ({calls: records}))},
      transcripts: {getTranscript: jest.fn(async () => transcript)},
    },
  });
  const store = await launchStores(context);
  await store.getState().loadTranscript('call-1');
  return {...context, store};
};

const getTranscript = store =>
  store.getState().entriesByCallId['call-1'].transcript;

const receiveRecord = ({socket}, call) =>
  socket.receiveFrame('call:history', {call, unseenMissedCount: 0});

describe('the cache', () => {
  test('serves an opened transcript offline after a relaunch', async () => {
    const context = await openTranscript();
    context.api.callHistory.listCalls.mockRejectedValue(createNetworkError());
    context.api.transcripts.getTranscript.mockRejectedValue(
      createNetworkError(),
    );
    const relaunchedStore = await launchStores(context);

    await relaunchedStore.getState().loadTranscript('call-1');

    expect(getTranscript(relaunchedStore)).toEqual(TRANSCRIPT);
  });

  test('drops the transcript of a deleted voicemail', async () => {
    const context = await openTranscript();

    receiveRecord(context, {...RECORD, transcriptId: undefined});
    await flushPromises();

    expect(await context.cache.listKeys()).toEqual(['callHistory']);
  });

  test('drops a transcript once 50 newer calls exist', async () => {
    const context = await openTranscript();

    for (let index = 0; index < 50; index++) {
      receiveRecord(context, {
        id: `newer-${index}`,
        startedAt: '2026-03-03T09:00:00Z',
      });
    }
    await flushPromises();

    expect(await context.cache.listKeys()).toEqual(['callHistory']);
  });

  test('skips a call that is not in the cached history', async () => {
    const {cache} = await openTranscript({records: []});

    expect(await cache.listKeys()).toEqual(['callHistory']);
  });
});

describe('a pending transcript', () => {
  const openPendingTranscript = async () => {
    const context = await openTranscript({transcript: {status: 'pending'}});
    context.api.transcripts.getTranscript.mockResolvedValue(TRANSCRIPT);
    return context;
  };

  test('is reloaded when the server announces it', async () => {
    const {socket, store} = await openPendingTranscript();

    socket.receiveFrame('transcript:update', {callId: 'call-1'});
    await flushPromises();

    expect(getTranscript(store).status).toBe('ready');
  });

  test('is not restored by a response that arrives late', async () => {
    const {api, store} = await openPendingTranscript();
    api.transcripts.getTranscript.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 5000, {status: 'pending'})),
    );
    store.getState().loadTranscript('call-1');

    await store.getState().loadTranscript('call-1');
    await jest.advanceTimersByTimeAsync(5000);

    expect(getTranscript(store).status).toBe('ready');
  });

  test('is reloaded after a reconnect', async () => {
    const {store} = await openPendingTranscript();

    await store.getState().synchronize();

    expect(getTranscript(store).status).toBe('ready');
  });
});
