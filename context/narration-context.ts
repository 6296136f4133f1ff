import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import type { NarrationState } from '@/store/narration-store';

export const NarrationContext = createContext<StoreApi<NarrationState> | null>(null);

export function useNarrationStore<Value>(selector: (state: NarrationState) => Value): Value {
  const store = use(NarrationContext);
  if (!store) {
    throw new Error('useNarrationStore requires a NarrationProvider ancestor');
  }
  return useStore(store, selector);
}
