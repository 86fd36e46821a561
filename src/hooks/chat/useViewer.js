import {useMemo} from 'react';
import {usePartyResolver} from '../usePartyResolver';
import {useSession} from '../useRuntime';

/** The `viewer` that the functions of describeChat.js take. */
export const useViewer = () => {
  const userId = useSession(state => state.user?.id);
  const resolveParty = usePartyResolver();
  return useMemo(
    () => ({userId, getName: party => resolveParty(party).name}),
    [userId, resolveParty],
  );
};
