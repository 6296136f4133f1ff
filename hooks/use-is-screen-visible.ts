import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

/** Canvases and looping animations run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const appState = useAppState();
  return isFocused && appState === 'active';
}

/**
 * AR views are mounted only while this is true. It stays true below Control Centre, where Viro
 * pauses and resumes the session by itself and so keeps its markers and floor position.
 */
export function useIsScreenInForeground(): boolean {
  const isFocused = useIsFocused();
  const appState = useAppState();
  return isFocused && appState !== 'background';
}
