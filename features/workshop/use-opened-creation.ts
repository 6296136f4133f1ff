import { useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { findById } from '@/domain/content';
import type { Creation, Part } from '@/domain/creation';
import { isAtCreationLimit } from '@/domain/creation-rules';
import { useCreationParts } from '@/hooks/use-creation-parts';

/** With neither field, the Workshop opens the draft last built on, else a new figure. */
export interface CreationRequest {
  creationId?: string;
  isNewFigure?: boolean;
}

type OpenedCreation =
  | { status: 'unknown' | 'creationLimit' | 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; creationId: string; parts: readonly Part[] };

/** Resolves `request` once, on mount, and reads the parts of that creation. */
export function useOpenedCreation(request: CreationRequest): OpenedCreation {
  const { generateId } = useDependencies();
  const [creations] = useState(useStores().creations.getState().creations);
  const [newCreationId] = useState(generateId);
  const creation = findRequestedCreation(creations, request);
  const partsState = useCreationParts(creation);

  if (creation) {
    return partsState.status === 'ready' ? { ...partsState, creationId: creation.id } : partsState;
  }
  if (request.creationId !== undefined) {
    return { status: 'unknown' };
  }
  return isAtCreationLimit(creations)
    ? { status: 'creationLimit' }
    : { status: 'ready', creationId: newCreationId, parts: [] };
}

function findRequestedCreation(
  creations: readonly Creation[],
  { creationId, isNewFigure }: CreationRequest,
): Creation | undefined {
  if (creationId !== undefined) {
    return findById(creations, creationId);
  }
  return isNewFigure ? undefined : creations.find(({ status }) => status === 'draft');
}
