import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import type { Part } from '@/domain/creation';
import type { GetGeometry } from '@/domain/figure/figure';
import { createViewStore } from '@/store/workshop/view-store';
import { createWorkshopStore } from '@/store/workshop/workshop-store';

import { WorkshopContext } from './workshop-context';

interface WorkshopProviderProps {
  creationId: string;
  initialParts: readonly Part[];
  getGeometry: GetGeometry;
  children: ReactNode;
}

/** Owns the stores of one open creation, and saves it on backgrounding and on leaving. */
export function WorkshopProvider({ children, ...options }: WorkshopProviderProps): ReactElement {
  const { generateId } = useDependencies();
  const stores = useStores();
  const { width, height } = useSafeAreaFrame();
  const [editorStores] = useState(() => ({
    workshopStore: createWorkshopStore({ ...options, stores, generateId }),
    viewStore: createViewStore(width, height),
  }));

  useEffect(() => {
    const { flushAutosave, closeCreation } = editorStores.workshopStore.getState();
    const subscription = AppState.addEventListener('change', flushAutosave);
    return () => {
      subscription.remove();
      closeCreation();
    };
  }, [editorStores]);

  return <WorkshopContext value={editorStores}>{children}</WorkshopContext>;
}
