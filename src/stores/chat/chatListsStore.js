import {createStore} from 'zustand/vanilla';

/** `items` is null until the first response. */
const EMPTY_LIST = {items: null, hasMore: false, isLoading: false, error: null};

const selectList = key => state => state.listsByKey[key] ?? EMPTY_LIST;

const CHANNELS_KEY = 'channels';
const getMembersKey = id => `members:${id}`;
const getAttachmentsKey = (id, kind) => `attachments:${id}:${kind}`;

export const selectChannels = selectList(CHANNELS_KEY);
export const selectMembers = id => selectList(getMembersKey(id));
export const selectAttachments = (id, kind) =>
  selectList(getAttachmentsKey(id, kind));

/** Lists that are fetched when shown: channels, members and shared media. */
export const createChatListsStore = ({api}) =>
  createStore((set, get) => {
    const updateList = (key, changes) =>
      set(state => ({
        listsByKey: {
          ...state.listsByKey,
          [key]: {...selectList(key)(state), ...changes},
        },
      }));

    const loadList = async (key, fetchList) => {
      updateList(key, {isLoading: true, error: null});
      try {
        updateList(key, {...(await fetchList()), isLoading: false});
      } catch (error) {
        updateList(key, {isLoading: false, error});
      }
    };

    const loadAttachmentsAfter = (id, kind, loadedItems) =>
      loadList(getAttachmentsKey(id, kind), async () => {
        const page = await api.messages.listAttachments(id, {
          kind,
          beforeSequenceNumber: loadedItems.at(-1)?.sequenceNumber,
        });
        return {
          items: [...loadedItems, ...page.messages],
          hasMore: page.hasOlder,
        };
      });

    return {
      listsByKey: {},

      loadChannelList: () =>
        loadList(CHANNELS_KEY, async () => ({
          items: (await api.channels.listChannels()).channels,
        })),

      loadMembers: id =>
        loadList(getMembersKey(id), async () => ({
          items: (await api.conversations.listMembers(id)).userIds,
        })),

      loadAttachments: (id, kind) => loadAttachmentsAfter(id, kind, []),

      loadMoreAttachments: async (id, kind) => {
        const {items, hasMore, isLoading} = selectAttachments(id, kind)(get());
        if (hasMore && !isLoading) {
          await loadAttachmentsAfter(id, kind, items);
        }
      },
    };
  });
