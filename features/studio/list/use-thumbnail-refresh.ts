import { useEffect } from 'react';

import { useIsScreenVisible } from '@/components/use-is-screen-visible';
import { useCreationsStore, useThumbnailsStore } from '@/context/stores-context';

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
