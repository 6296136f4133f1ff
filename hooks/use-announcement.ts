import { useEffect } from 'react';

import { announceMessage } from '@/components/feedback';

/** Announces `message` to screen readers on mount and whenever it changes. Null is silent. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      announceMessage(message);
    }
  }, [message]);
}
