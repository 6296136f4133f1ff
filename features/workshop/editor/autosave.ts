import type { StoreApi } from 'zustand/vanilla';

import type { Part } from '@/domain/creation';

import type { EditorState } from './editor-state';

export const AUTOSAVE_DEBOUNCE_MS = 1000;

/**
 * Calls `saveParts` with the committed parts AUTOSAVE_DEBOUNCE_MS after their last change. Returns
 * a function that makes a pending call at once.
 */
export function startAutosave(
  store: StoreApi<EditorState>,
  saveParts: (parts: readonly Part[]) => void,
): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flushAutosave(): void {
    clearTimeout(timeoutId);
    const { history, isAutosavePending } = store.getState();
    if (isAutosavePending) {
      saveParts(history.present);
      store.setState({ isAutosavePending: false });
    }
  }

  store.subscribe(({ history }, previousState) => {
    if (history !== previousState.history) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(flushAutosave, AUTOSAVE_DEBOUNCE_MS);
      store.setState({ isAutosavePending: true });
    }
  });

  return flushAutosave;
}
