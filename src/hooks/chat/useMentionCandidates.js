import {useMemo} from 'react';
import {useMemberIds} from './useMemberIds';
import {useViewer} from './useViewer';

/** The other members of the conversation, as `{id, name}`. */
export const useMentionCandidates = conversation => {
  const memberIds = useMemberIds(conversation);
  const {userId, getName} = useViewer();
  return useMemo(
    () =>
      memberIds
        .filter(id => id !== userId)
        .map(id => ({id, name: getName({userId: id})})),
    [memberIds, userId, getName],
  );
};
