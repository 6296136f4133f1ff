import type { ModelLibraryLoader } from '@/services/model-library';
import type { ThumbnailStorage } from '@/services/thumbnail-storage';

import { renderBrowserThumbnail } from './render-browser-thumbnail';

/** Keeps PNGs in the browser's Cache Storage under `cacheName`, so that they survive a reload. */
export async function createBrowserThumbnailStorage(
  loadModelLibrary: ModelLibraryLoader,
  cacheName = 'thumbnails',
): Promise<ThumbnailStorage> {
  const cache = await caches.open(cacheName);
  const objectUrls = new Map<string, string>();

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const fileName = new URL(request.url).pathname.slice(1);
    objectUrls.set(fileName, URL.createObjectURL(await response!.blob()));
  }

  function getUri(fileName: string): string {
    return objectUrls.get(fileName) ?? '';
  }

  return {
    async writeThumbnail(fileName, parts, frontAzimuthRad) {
      const png = await renderBrowserThumbnail(await loadModelLibrary(), parts, frontAzimuthRad);
      await cache.put(`/${fileName}`, new Response(png));
      objectUrls.set(fileName, URL.createObjectURL(png));
    },
    async readPixels(fileName) {
      const response = await cache.match(`/${fileName}`);
      const image = await createImageBitmap(await response!.blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      return new Uint8Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
    },
    async deleteThumbnail(fileName) {
      await cache.delete(`/${fileName}`);
      URL.revokeObjectURL(getUri(fileName));
      objectUrls.delete(fileName);
    },
    listFileNames: async () => [...objectUrls.keys()],
    getUri,
  };
}
