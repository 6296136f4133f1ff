import type { Part } from '@/domain/creation';

export interface ThumbnailStorage {
  /** Renders `parts` from `frontAzimuthRad` and stores the PNG as `fileName`. */
  writeThumbnail(fileName: string, parts: readonly Part[], frontAzimuthRad: number): Promise<void>;
  /** Decodes the stored file to RGBA, top row first. */
  readPixels(fileName: string): Promise<Uint8Array>;
  deleteThumbnail(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  getUri(fileName: string): string;
}
