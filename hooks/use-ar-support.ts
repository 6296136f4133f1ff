import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';

export type ArSupport = 'checking' | 'supported' | 'unsupported';

export function useArSupport(): ArSupport {
  const { arSession } = useDependencies();
  const [arSupport, setArSupport] = useState<ArSupport>('checking');

  useEffect(() => {
    void arSession
      .isSupported()
      .then((isSupported) => setArSupport(isSupported ? 'supported' : 'unsupported'));
  }, [arSession]);

  return arSupport;
}
