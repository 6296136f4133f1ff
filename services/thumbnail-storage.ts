import type { Part } from '@/domain/creation';

export interface ThumbnailStorage {
  /** Renders `parts` and stores the PNG as `fileName`. */
  writeThumbnail(fileName: string, parts: readonly Part[]): Promise<void>;
  deleteThumbnail(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  getUri(fileName: string): string;
}
