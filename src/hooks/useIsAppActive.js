import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function getIsAppActive() {
  return !['background', 'inactive'].includes(AppState.currentState);
}

/** Returns whether the app is in the foreground and receives input. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, getIsAppActive);
}
