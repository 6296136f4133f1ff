import { useEffect, useState, type ReactElement } from 'react';

import {
  PartsReadFailureScreen,
  UnknownCreationScreen,
} from '@/components/creation-notice-screens';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation, Part } from '@/domain/creation';

interface CreationLoaderProps {
  creation: Creation | undefined;
  /** `parts` is null until the first read completes. */
  children: (creation: Creation, parts: Part[] | null) => ReactElement;
}

/** Reads the parts of `creation`. Shows a notice when it is unknown or the read fails. */
export function CreationLoader({ creation, children }: CreationLoaderProps): ReactElement {
  const loadParts = useCreationsStore((state) => state.loadParts);
  const [parts, setParts] = useState<Part[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // Every save replaces `creation`, so edits made in the Workshop reload the parts.
  useEffect(() => {
    if (creation && !hasFailed) {
      loadParts(creation.id).then(setParts, () => setHasFailed(true));
    }
  }, [creation, hasFailed, loadParts]);

  if (!creation) {
    return <UnknownCreationScreen />;
  }
  if (hasFailed) {
    return <PartsReadFailureScreen onRetry={() => setHasFailed(false)} />;
  }
  return children(creation, parts);
}
