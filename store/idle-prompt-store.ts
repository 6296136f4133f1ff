import { createStore, type StoreApi } from 'zustand/vanilla';

/** Not persisted. Every reset restores the initial state. */
export interface IdlePromptState {
  /** True while loan mode's "Still you?" covers every screen. */
  isOpen: boolean;
  setIsOpen: (isOpen: boolean) => void;
}

export function createIdlePromptStore(): StoreApi<IdlePromptState> {
  return createStore<IdlePromptState>((set) => ({
    isOpen: false,
    setIsOpen: (isOpen) => set({ isOpen }),
  }));
}
