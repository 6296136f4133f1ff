import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ViewState, ViewStore } from '@/store/workshop/view-store';
import type { WorkshopState, WorkshopStore } from '@/store/workshop/workshop-store';

/** The stores of one open creation. */
export interface EditorStores {
  workshopStore: WorkshopStore;
  viewStore: ViewStore;
}

export const WorkshopContext = createContext<EditorStores | null>(null);

export function useEditorStores(): EditorStores {
  const stores = use(WorkshopContext);
  if (!stores) {
    throw new Error('useEditorStores requires a WorkshopContext ancestor');
  }
  return stores;
}

export function useWorkshopStore<Value>(selector: (state: WorkshopState) => Value): Value {
  return useStore(useEditorStores().workshopStore, selector);
}

export function useViewStore<Value>(selector: (state: ViewState) => Value): Value {
  return useStore(useEditorStores().viewStore, selector);
}
