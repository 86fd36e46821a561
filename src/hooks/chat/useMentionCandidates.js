import {useMemo} from 'react';
import {useSortedMembers} from './useSortedMembers';
import {useViewer} from './useViewer';

/** The other members of the conversation, as `{id, name}`. */
export const useMentionCandidates = conversation => {
  const members = useSortedMembers(conversation);
  const {userId} = useViewer();
  return useMemo(
    () => members.filter(({id}) => id !== userId),
    [members, userId],
  );
};
