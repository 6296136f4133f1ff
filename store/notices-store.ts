import { createStore, type StoreApi } from 'zustand/vanilla';

/** Not persisted. Every reset restores the initial state. */
export interface NoticesState {
  /** True while loan mode's "Still you?" covers every screen. */
  isIdlePromptOpen: boolean;
  setIdlePromptOpen: (isOpen: boolean) => void;
}

export function createNoticesStore(): StoreApi<NoticesState> {
  return createStore<NoticesState>((set) => ({
    isIdlePromptOpen: false,
    setIdlePromptOpen: (isIdlePromptOpen) => set({ isIdlePromptOpen }),
  }));
}
