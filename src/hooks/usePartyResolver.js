import {useCallback} from 'react';
import {resolveParty} from '../utils/party';
import {useRegion} from './useRegion';
import {useStore} from './useRuntime';

/** Returns resolveParty bound to the current colleagues and contacts. */
export const usePartyResolver = () => {
  const colleaguesById = useStore('colleagues', state => state.colleaguesById);
  const contactsByNumber = useStore(
    'contacts',
    state => state.contactsByNumber,
  );
  const region = useRegion();
  return useCallback(
    party => resolveParty({colleaguesById, contactsByNumber, region}, party),
    [colleaguesById, contactsByNumber, region],
  );
};
