import { useSyncExternalStore } from 'react';

import type { ArState } from '@/domain/tracking/ar-state';

import { useDependencies } from '@/context/dependencies-context';

export function useArState(): ArState {
  const { arSession } = useDependencies();
  return useSyncExternalStore(arSession.onStateChange, arSession.getState);
}
