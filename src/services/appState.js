import { AppState } from 'react-native';

export function createAppState() {
  return {
    /** Returns 'active', 'inactive' (iOS only) or 'background'. */
    getState() {
      // Until the OS first reports, the state is null or 'unknown'.
      const state = AppState.currentState;
      return state === 'background' || state === 'inactive' ? state : 'active';
    },
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}
