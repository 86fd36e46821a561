import {useMemo} from 'react';
import {sortByName} from '../../utils/contact/directory';
import {useMemberIds} from './useMemberIds';
import {useViewer} from './useViewer';

/** The members of the conversation as `{id, name}`, sorted by name. */
export const useSortedMembers = conversation => {
  const memberIds = useMemberIds(conversation);
  const {getName} = useViewer();
  return useMemo(
    () => sortByName(memberIds.map(id => ({id, name: getName({userId: id})}))),
    [memberIds, getName],
  );
};
