import {useIsOffline} from './useRuntime';

/** Returns a function that disables an ActionSheet action, with the reason, while offline. */
export const useOnlineAction = () => {
  const isOffline = useIsOffline();
  return action =>
    isOffline
      ? {...action, disabled: true, description: 'Needs a connection'}
      : action;
};
