import {useMemo} from 'react';
import {usePartyResolver} from './usePartyResolver';

/** Describes one colleague or number; see resolveParty. */
export const useParty = ({userId, e164, name}) => {
  const resolveParty = usePartyResolver();
  return useMemo(
    () => resolveParty({userId, e164, name}),
    [resolveParty, userId, e164, name],
  );
};
