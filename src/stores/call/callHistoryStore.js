import intersectionBy from 'lodash/intersectionBy';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import {createStore} from 'zustand/vanilla';
import {downloadAudio} from './downloadAudio';

const CACHE_KEY = 'callHistory';
const PAGE_SIZE = 50;

const mergeRecords = (newRecords, records) =>
  orderBy(
    unionBy(newRecords, records, 'id'),
    record => Date.parse(record.startedAt),
    'desc',
  );

const getVoicemailCacheKey = callId => `voicemail-${callId}`;

export const selectCachedRecords = state => state.records.slice(0, PAGE_SIZE);

/** The user's ended calls, newest first. The newest page is cached. */
export const createCallHistoryStore = context =>
  createStore((set, get) => {
    const {api, socket, cache, services, onDispose} = context;
    // Holds the rows that arrive live during a refresh, whose page may predate them.
    let liveRecords = [];

    const writeCache = () =>
      cache.writeItem(CACHE_KEY, {
        records: selectCachedRecords(get()),
        missedCount: get().missedCount,
      });

    /** Deletes the downloaded copy of each listed voicemail that newRecords no longer has. */
    const deleteStaleVoicemails = newRecords =>
      intersectionBy(
        get().records.filter(record => record.voicemail),
        newRecords.filter(record => !record.voicemail),
        'id',
      ).forEach(({id}) =>
        services.fileSystem
          .deleteCachedFile(getVoicemailCacheKey(id))
          .catch(services.errorReporter.reportError),
      );

    const applyUpdate = async ({call, unseenMissedCount}) => {
      if (call) {
        deleteStaleVoicemails([call]);
        liveRecords = mergeRecords([call], liveRecords).slice(0, PAGE_SIZE);
        set({records: mergeRecords([call], get().records)});
      }
      set({missedCount: unseenMissedCount});
      await writeCache();
    };

    const refresh = async () => {
      liveRecords = [];
      set({error: null});
      try {
        const page = await api.callHistory.listCalls({limit: PAGE_SIZE});
        const records = mergeRecords(liveRecords, page.calls);
        deleteStaleVoicemails(records);
        set({
          records,
          nextCursor: page.nextCursor ?? null,
          missedCount:
            liveRecords.length > 0 ? get().missedCount : page.unseenMissedCount,
          isLoaded: true,
        });
        await writeCache();
      } catch (error) {
        set({error});
      }
    };

    onDispose(socket.subscribe('call:history', applyUpdate));

    return {
      records: [],
      nextCursor: null,
      missedCount: 0,
      isLoaded: false,
      isLoadingMore: false,
      error: null,

      hydrate: async () => {
        const cached = await cache.readItem(CACHE_KEY);
        if (cached) {
          set({...cached, isLoaded: true});
        }
      },

      synchronize: refresh,

      loadMore: async () => {
        const {nextCursor, isLoadingMore} = get();
        if (!nextCursor || isLoadingMore) {
          return;
        }
        set({isLoadingMore: true, error: null});
        try {
          const page = await api.callHistory.listCalls({
            before: nextCursor,
            limit: PAGE_SIZE,
          });
          // A refresh has replaced the list when the cursor differs.
          if (get().nextCursor === nextCursor) {
            set({
              records: mergeRecords(get().records, page.calls),
              nextCursor: page.nextCursor ?? null,
            });
          }
        } catch (error) {
          set({error});
        } finally {
          set({isLoadingMore: false});
        }
      },

      /** Resolves to the row of callId, also when it is older than the loaded pages. */
      loadRecord: async callId =>
        get().records.find(record => record.id === callId) ??
        api.callHistory.getCall(callId),

      markMissedCallsSeen: () =>
        api.callHistory.markMissedCallsSeen().then(
          () => applyUpdate({unseenMissedCount: 0}),
          error => set({error}),
        ),

      /** Resolves to the URI of a local copy of the voicemail. */
      downloadVoicemail: callId =>
        downloadAudio(
          context,
          api.callHistory.getVoicemailPath(callId),
          getVoicemailCacheKey(callId),
        ),

      setVoicemailHeard: (callId, isHeard) =>
        api.callHistory.updateVoicemail(callId, isHeard),

      deleteVoicemail: callId => api.callHistory.deleteVoicemail(callId),
    };
  });
