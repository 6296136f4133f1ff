import type { ThumbnailStorage } from '@/services/thumbnail-storage';

/** Records file names and renders no image: every file reads as a half-transparent pattern. */
export function createMemoryThumbnailStorage(): ThumbnailStorage {
  const fileNames = new Set<string>();
  return {
    async writeThumbnail(fileName) {
      fileNames.add(fileName);
    },
    readPixels: async () => Uint8Array.from({ length: 4 * 72 * 90 }, (_, index) => index % 251),
    async deleteThumbnail(fileName) {
      fileNames.delete(fileName);
    },
    listFileNames: async () => [...fileNames],
    getUri: (fileName) => `file:///thumbnails/${fileName}`,
  };
}
