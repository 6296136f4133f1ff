import { useEffect } from 'react';

import { useCreationsStore, useThumbnailsStore } from '@/context/stores-context';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

/** Renders missing thumbnails, only while the screen is visible: iOS blocks GL in the background. */
export function useThumbnailRefresh(): void {
  const isVisible = useIsScreenVisible();
  const creations = useCreationsStore((state) => state.creations);
  const refreshThumbnails = useThumbnailsStore((state) => state.refreshThumbnails);

  useEffect(() => {
    if (isVisible) {
      const controller = new AbortController();
      void refreshThumbnails(controller.signal);
      return () => controller.abort();
    }
  }, [isVisible, creations, refreshThumbnails]);
}
