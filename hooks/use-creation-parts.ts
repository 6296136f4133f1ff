import { useMemo } from 'react';

import { useCreationsStore } from '@/context/stores-context';
import type { Creation, Part } from '@/domain/creation';

import { useLoadState, type LoadState } from './use-load-state';

/** Reads the parts of `creation`, and reads them again whenever a save replaces `creation`. */
export function useCreationParts(creation: Creation | undefined): LoadState<{ parts: Part[] }> {
  const loadParts = useCreationsStore((state) => state.loadParts);
  const load = useMemo(
    () => (creation ? async () => ({ parts: await loadParts(creation.id) }) : null),
    [creation, loadParts],
  );

  return useLoadState('creations.loadParts', load);
}
