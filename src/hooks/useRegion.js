import {useSession} from './useRuntime';

/** Returns the region in which the organization's numbers are parsed and formatted. */
export const useRegion = () =>
  useSession(state => state.user?.organization.region);
