import {useSession} from '../useRuntime';

/** Returns the PeoplePicker props that offer everyone whom the user can call, except parties. */
export const useCallablePeople = parties => {
  const user = useSession(state => state.user);
  return {
    sources: user?.capabilities.outsideCalls
      ? ['colleagues', 'contacts', 'numbers']
      : ['colleagues'],
    excludedUserIds: [user?.id, ...parties.map(party => party.userId)].filter(
      Boolean,
    ),
    excludedNumbers: parties.map(party => party.e164).filter(Boolean),
  };
};
