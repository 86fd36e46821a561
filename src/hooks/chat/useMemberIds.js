import {useEffect} from 'react';
import {selectMembers} from '../../stores/chat/chatListsStore';
import {useIsOffline, useStore} from '../useRuntime';

/** A channel's members are fetched; every other type carries its own. */
export const useMemberIds = ({id, type, participantIds, memberCount}) => {
  const {items} = useStore('chatLists', selectMembers(id));
  const loadMembers = useStore('chatLists', state => state.loadMembers);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (type === 'channel' && !isOffline) {
      loadMembers(id);
    }
  }, [id, type, memberCount, isOffline, loadMembers]);

  return items ?? participantIds;
};
