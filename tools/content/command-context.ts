import type { BuildCache } from './pipeline/build-cache';
import type { ProgressListener } from './progress';

export interface CommandContext {
  sourceDirectory: string;
  cache: BuildCache;
  onProgress: ProgressListener;
}
