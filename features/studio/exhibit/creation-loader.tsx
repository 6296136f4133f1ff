import type { ReactElement } from 'react';

import {
  PartsReadFailureScreen,
  UnknownCreationScreen,
} from '@/components/creation-notice-screens';
import type { Creation, Part } from '@/domain/creation';
import { useCreationParts } from '@/hooks/use-creation-parts';

interface CreationLoaderProps {
  creation: Creation | undefined;
  /** `parts` is null until the first read completes. */
  children: (creation: Creation, parts: Part[] | null) => ReactElement;
}

/** Reads the parts of `creation`. Shows a notice when it is unknown or the read fails. */
export function CreationLoader({ creation, children }: CreationLoaderProps): ReactElement {
  const state = useCreationParts(creation);

  if (!creation) {
    return <UnknownCreationScreen />;
  }
  if (state.status === 'failed') {
    return <PartsReadFailureScreen onRetry={state.retry} />;
  }
  return children(creation, state.status === 'ready' ? state.parts : null);
}
