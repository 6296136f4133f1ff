import type { ThumbnailStorage } from '@/services/thumbnail-storage';

/** Records file names and renders no image. */
export function createMemoryThumbnailStorage(): ThumbnailStorage {
  const fileNames = new Set<string>();
  return {
    async writeThumbnail(fileName) {
      fileNames.add(fileName);
    },
    async deleteThumbnail(fileName) {
      fileNames.delete(fileName);
    },
    listFileNames: async () => [...fileNames],
    getUri: (fileName) => `file:///thumbnails/${fileName}`,
  };
}
