import {AppState} from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  /** Calls listener with isActive on each change. Returns a function that unsubscribes. */
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
