import { useIsFocused } from 'expo-router';
import { use, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ScreenCoveredContext } from '@/context/screen-covered-context';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useAppState(): AppStateStatus {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}

function useIsScreenOnTop(): boolean {
  const isFocused = useIsFocused();
  const isCovered = use(ScreenCoveredContext);
  return isFocused && !isCovered;
}

/** Canvases and looping animations run only while this is true. */
export function useIsScreenVisible(): boolean {
  const isOnTop = useIsScreenOnTop();
  const appState = useAppState();
  return isOnTop && appState === 'active';
}

/**
 * AR views are mounted only while this is true. It stays true below Control Centre, where Viro
 * pauses and resumes the session by itself and so keeps its markers and floor position.
 */
export function useIsScreenInForeground(): boolean {
  const isOnTop = useIsScreenOnTop();
  const appState = useAppState();
  return isOnTop && appState !== 'background';
}
