import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** Canvases, AR views and looping animations run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
