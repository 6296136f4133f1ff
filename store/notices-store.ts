import { createStore, type StoreApi } from 'zustand/vanilla';

/** Not persisted, so a dismissed notice returns at the next launch. */
export interface NoticesState {
  isCameraNoticeDismissed: boolean;
  dismissCameraNotice: () => void;
  /** True while loan mode's "Still you?" covers every screen. */
  isIdlePromptOpen: boolean;
  setIdlePromptOpen: (isOpen: boolean) => void;
}

export function createNoticesStore(): StoreApi<NoticesState> {
  return createStore<NoticesState>((set) => ({
    isCameraNoticeDismissed: false,
    dismissCameraNotice: () => set({ isCameraNoticeDismissed: true }),
    isIdlePromptOpen: false,
    setIdlePromptOpen: (isIdlePromptOpen) => set({ isIdlePromptOpen }),
  }));
}
