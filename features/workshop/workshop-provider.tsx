import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import type { Part } from '@/domain/creation';
import type { GetGeometry } from '@/domain/figure/figure';

import { createDisplayStore, syncDisplayStore } from './canvas/display-store';
import { openEditor } from './editor/open-editor';
import { WorkshopContext } from './workshop-context';

interface WorkshopProviderProps {
  creationId: string;
  initialParts: readonly Part[];
  getGeometry: GetGeometry;
  children: ReactNode;
}

/** Owns the editor of one open creation, and saves it on backgrounding and on leaving. */
export function WorkshopProvider({ children, ...options }: WorkshopProviderProps): ReactElement {
  const { generateId } = useDependencies();
  const stores = useStores();
  const screenSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [workshop] = useState(() => {
    const editor = openEditor(stores, { ...options, screenSize, generateId });
    return { editor, displayStore: createDisplayStore(editor) };
  });
  const { editor, displayStore } = workshop;

  useEffect(
    () => syncDisplayStore(displayStore, editor, isMotionReduced),
    [displayStore, editor, isMotionReduced],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', editor.save);
    return () => {
      subscription.remove();
      editor.save();
    };
  }, [editor]);

  return <WorkshopContext value={workshop}>{children}</WorkshopContext>;
}
