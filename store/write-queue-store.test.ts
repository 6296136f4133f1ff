import { createWriteQueueStore } from './write-queue-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function runSlowWrite() {
  return new Promise<void>((resolve) => setTimeout(resolve, 100));
}

async function createFailedQueue() {
  const queue = createWriteQueueStore(jest.fn());
  const failedWrite = jest.fn(runSlowWrite).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  queue.getState().enqueueWrite('object:failed', failedWrite);
  await jest.runAllTimersAsync();
  return { queue, failedWrite };
}

test('starts a write only after the previous one has ended', async () => {
  const { enqueueWrite } = createWriteQueueStore(jest.fn()).getState();
  const secondWrite = jest.fn();
  enqueueWrite('object:first', runSlowWrite);
  enqueueWrite('object:second', secondWrite);

  await jest.advanceTimersByTimeAsync(99);
  expect(secondWrite).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(secondWrite).toHaveBeenCalledTimes(1);
});

test('replaces a pending write with a later one of the same key, at the end', async () => {
  const { enqueueWrite } = createWriteQueueStore(jest.fn()).getState();
  const recordWrite = jest.fn();

  enqueueWrite('object:running', runSlowWrite);
  enqueueWrite('object:repeated', () => recordWrite('old'));
  enqueueWrite('object:other', () => recordWrite('other'));
  enqueueWrite('object:repeated', () => recordWrite('new'));
  await jest.runAllTimersAsync();

  expect(recordWrite.mock.calls).toEqual([['other'], ['new']]);
});

test('runs no write behind a failed one', async () => {
  const { enqueueWrite } = createWriteQueueStore(jest.fn()).getState();
  const laterWrite = jest.fn();

  enqueueWrite('object:failed', () => Promise.reject(new Error('SQLITE_FULL')));
  enqueueWrite('object:later', laterWrite);
  await jest.runAllTimersAsync();

  expect(laterWrite).not.toHaveBeenCalled();
});

test('repeats a failed write once for a double tap on Retry', async () => {
  const { queue, failedWrite } = await createFailedQueue();

  queue.getState().retryWrites();
  queue.getState().retryWrites();
  await jest.runAllTimersAsync();

  expect(failedWrite).toHaveBeenCalledTimes(2);
});

test('retries on the next write, with status "failed" until that succeeds', async () => {
  const { queue } = await createFailedQueue();

  queue.getState().enqueueWrite('object:later', runSlowWrite);

  expect(queue.getState().status).toBe('failed');
  await jest.runAllTimersAsync();
  expect(queue.getState().status).toBe('idle');
});

test('logs the cause of a failed write', async () => {
  const logError = jest.fn();
  const error = new Error('SQLITE_FULL');

  createWriteQueueStore(logError)
    .getState()
    .enqueueWrite('preferences', () => Promise.reject(error));
  await jest.runAllTimersAsync();

  expect(logError).toHaveBeenCalledWith('storage.write', error);
});

test('starts a probe only after the running write has ended', async () => {
  const { enqueueWrite, runProbe } = createWriteQueueStore(jest.fn()).getState();
  const probe = jest.fn();
  enqueueWrite('object:running', runSlowWrite);
  void runProbe(probe);

  await jest.advanceTimersByTimeAsync(99);
  expect(probe).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(probe).toHaveBeenCalledTimes(1);
});

test('runs writes after a failed probe', async () => {
  const { enqueueWrite, runProbe } = createWriteQueueStore(jest.fn()).getState();
  const write = jest.fn();
  await expect(runProbe(() => Promise.reject(new Error('SQLITE_FULL')))).rejects.toThrow('FULL');

  enqueueWrite('object:later', write);
  await jest.runAllTimersAsync();

  expect(write).toHaveBeenCalledTimes(1);
});
