// sharp runs on libuv's thread pool, which has four threads.
const CONCURRENCY = 4;

export type ProgressListener = (label: string, doneCount: number, totalCount: number) => void;

/** Maps `items` with bounded concurrency, which bounds the memory of decoded images. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  label: string,
  onProgress: ProgressListener,
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let nextIndex = 0;
  let doneCount = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length) {
      const index = nextIndex++;
      results[index] = await mapItem(items[index]);
      onProgress(label, ++doneCount, items.length);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return results;
}

export interface OutputStream {
  isTTY?: boolean;
  write: (text: string) => unknown;
}

const LOG_INTERVAL_MS = 2000;

/** Rewrites one line per phase on a terminal, and logs a line at intervals elsewhere. */
export function createProgressPrinter(stream: OutputStream): ProgressListener {
  let lastLogTime = Date.now();
  return (label, doneCount, totalCount) => {
    const line = `${label}: ${doneCount} of ${totalCount}`;
    const isDone = doneCount === totalCount;
    if (stream.isTTY) {
      stream.write(`\r${line}${isDone ? '\n' : ''}`);
    } else if (isDone || Date.now() - lastLogTime >= LOG_INTERVAL_MS) {
      stream.write(`${line}\n`);
      lastLogTime = Date.now();
    }
  };
}
