import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Keeps relative dates such as "Yesterday" correct when the app resumes on a later day. */
export function useRerenderOnNewDay(): void {
  useSyncExternalStore(subscribeToAppState, () => new Date().toDateString());
}
