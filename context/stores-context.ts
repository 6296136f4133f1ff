import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from '@/store/create-app-stores';
import type { CreationsState } from '@/store/creations-store';
import type { IdlePromptState } from '@/store/idle-prompt-store';
import type { PreferencesState } from '@/store/preferences-store';
import type { ProgressState } from '@/store/progress-store';
import type { ThumbnailsState } from '@/store/thumbnails-store';
import type { WriteQueueState } from '@/store/write-queue-store';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) {
    throw new Error('useStores requires an AppProviders ancestor');
  }
  return stores;
}

export function usePreferencesStore<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useStores().preferences, selector);
}

export function useProgressStore<Value>(selector: (state: ProgressState) => Value): Value {
  return useStore(useStores().progress, selector);
}

export function useCreationsStore<Value>(selector: (state: CreationsState) => Value): Value {
  return useStore(useStores().creations, selector);
}

export function useThumbnailsStore<Value>(selector: (state: ThumbnailsState) => Value): Value {
  return useStore(useStores().thumbnails, selector);
}

export function useIdlePromptStore<Value>(selector: (state: IdlePromptState) => Value): Value {
  return useStore(useStores().idlePrompt, selector);
}

export function useWriteQueueStore<Value>(selector: (state: WriteQueueState) => Value): Value {
  return useStore(useStores().writeQueue, selector);
}
