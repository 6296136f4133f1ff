import { SingleBar } from 'cli-progress';
import pMap from 'p-map';

// sharp runs on libuv's thread pool, which has four threads.
const CONCURRENCY = 4;

export type ProgressListener = (label: string, doneCount: number, totalCount: number) => void;

/** Maps `items` with bounded concurrency, which bounds the memory of decoded images. */
export function mapWithProgress<Item, Result>(
  items: readonly Item[],
  label: string,
  onProgress: ProgressListener,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  let doneCount = 0;
  return pMap(
    items,
    async (item, index) => {
      const result = await mapItem(item, index);
      onProgress(label, ++doneCount, items.length);
      return result;
    },
    { concurrency: CONCURRENCY },
  ) as Promise<Result[]>;
}

export interface ProgressBar {
  onProgress: ProgressListener;
  /** Ends a phase that an error has interrupted, whose timer would keep the process alive. */
  stop: () => void;
}

/** Draws one bar per phase on a terminal, and logs a line at intervals elsewhere. */
export function createProgressBar(stream: NodeJS.WritableStream): ProgressBar {
  const bar = new SingleBar({
    stream,
    format: '{bar} {label}: {value} of {total}',
    barsize: 20,
    noTTYOutput: true,
    stopOnComplete: true,
    linewrap: true,
  });
  return {
    onProgress: (label, doneCount, totalCount) => {
      if (doneCount === 1) {
        bar.start(totalCount, 0, { label });
      }
      bar.update(doneCount);
    },
    stop: () => bar.stop(),
  };
}
