import {createStore} from 'zustand/vanilla';
import {sortByName} from '../../utils/contact/directory';
import {createCachedList} from './createCachedList';

/** The user's contact groups. Every write needs a connection, and rejects with ApiError. */
export const createContactGroupsStore = ({
  api,
  socket,
  cache,
  stores,
  onDispose,
}) =>
  createStore((set, get) => {
    const list = createCachedList({
      cache,
      set,
      cacheKey: 'contactGroups',
      fetchList: async () => (await api.contactGroups.listGroups()).groups,
      toState: groups => ({groups: sortByName(groups)}),
    });

    const listOtherGroups = groupId =>
      get().groups.filter(({id}) => id !== groupId);

    // A member may have been created on this device and still be queued.
    const saveGroup = async sendRequest => {
      await stores.contacts.getState().sendPendingWrites();
      const group = await sendRequest();
      set({groups: sortByName([...listOtherGroups(group.id), group])});
    };

    onDispose(
      socket.subscribe('contact-groups:changed', () => list.synchronize()),
    );

    return {
      ...list,
      createGroup: request =>
        saveGroup(() => api.contactGroups.createGroup(request)),
      updateGroup: (groupId, changes) =>
        saveGroup(() => api.contactGroups.updateGroup(groupId, changes)),
      deleteGroup: async groupId => {
        await api.contactGroups.deleteGroup(groupId);
        set({groups: listOtherGroups(groupId)});
      },
    };
  });
