import { Directory, File, Paths } from 'expo-file-system';

import type { Part } from '@/domain/creation';
import type { ThumbnailStorage } from '@/services/thumbnail-storage';

/** `renderThumbnail` resolves to the URI of a PNG file in the cache directory. */
export function createDeviceThumbnailStorage(
  renderThumbnail: (parts: readonly Part[], frontAzimuthRad: number) => Promise<string>,
  readThumbnail: (uri: string) => Promise<Uint8Array>,
): ThumbnailStorage {
  const directory = new Directory(Paths.document, 'thumbnails');
  return {
    async writeThumbnail(fileName, parts, frontAzimuthRad) {
      directory.create({ idempotent: true });
      // The move is a rename, so `directory` never holds a partly written file.
      const cacheFile = new File(await renderThumbnail(parts, frontAzimuthRad));
      await cacheFile.move(new File(directory, fileName));
    },
    readPixels: (fileName) => readThumbnail(new File(directory, fileName).uri),
    deleteThumbnail: async (fileName) => new File(directory, fileName).delete(),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    getUri: (fileName) => new File(directory, fileName).uri,
  };
}
