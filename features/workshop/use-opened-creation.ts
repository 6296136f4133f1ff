import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { isAtCreationLimit } from '@/domain/creation-rules';

/** With neither field, the Workshop opens the latest draft, else a new figure. */
export interface CreationRequest {
  creationId?: string;
  isNewFigure?: boolean;
}

type OpenedCreation =
  | { status: 'unknown' | 'creationLimit' }
  | { status: 'loading'; creationId: string }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; creationId: string; parts: readonly Part[] };

/** Resolves `request` once, on mount, and reads the parts of that creation. */
export function useOpenedCreation({ creationId, isNewFigure }: CreationRequest): OpenedCreation {
  const { generateId } = useDependencies();
  const creationsStore = useStores().creations;

  const [state, setState] = useState((): OpenedCreation => {
    const { creations } = creationsStore.getState();
    if (creationId !== undefined) {
      return findById(creations, creationId)
        ? { status: 'loading', creationId }
        : { status: 'unknown' };
    }
    const latestDraft = creations.find(({ status }) => status === 'draft');
    if (latestDraft && !isNewFigure) {
      return { status: 'loading', creationId: latestDraft.id };
    }
    return isAtCreationLimit(creations)
      ? { status: 'creationLimit' }
      : { status: 'ready', creationId: generateId(), parts: [] };
  });

  useEffect(() => {
    if (state.status === 'loading') {
      const { loadParts } = creationsStore.getState();
      loadParts(state.creationId).then(
        (parts) => setState({ status: 'ready', creationId: state.creationId, parts }),
        () => setState({ status: 'failed', retry: () => setState(state) }),
      );
    }
  }, [state, creationsStore]);

  return state;
}
