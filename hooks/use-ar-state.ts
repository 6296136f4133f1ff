import { useSyncExternalStore } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import type { ArState } from '@/domain/tracking/ar-state';

export function useArState(): ArState {
  const { arSession } = useDependencies();
  return useSyncExternalStore(arSession.onStateChange, arSession.getState);
}
