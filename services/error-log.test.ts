import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';

import { createErrorLog, MAX_ERROR_LOG_LENGTH } from './error-log';

function createLog(storage = createMemoryKeyValueStorage()) {
  return createErrorLog(storage, () => 1000);
}

test('keeps the operation, the message and the cause across a restart', () => {
  const storage = createMemoryKeyValueStorage();

  createLog(storage).logError('models.load', new Error('outer', { cause: new TypeError('inner') }));

  expect(createLog(storage).readEntries()).toEqual([
    {
      operation: 'models.load',
      message: 'Error: outer ← TypeError: inner',
      loggedAt: 1000,
      occurrenceCount: 1,
    },
  ]);
});

test('counts a repeated error in one entry', () => {
  const log = createLog();

  log.logError('storage.write', new Error('disk is full'));
  log.logError('storage.write', new Error('disk is full'));

  expect(log.readEntries()).toMatchObject([{ occurrenceCount: 2 }]);
});

test('drops the oldest entry beyond MAX_ERROR_LOG_LENGTH', () => {
  const log = createLog();

  for (let index = 0; index <= MAX_ERROR_LOG_LENGTH; index++) {
    log.logError('test', index);
  }

  expect(log.readEntries().at(-1)?.message).toBe('1');
});

test('omits the words of the visitor’s texts', () => {
  const log = createLog();
  log.setVisitorTextSource(() => ['Mia Schulz']);

  log.logError('test', new Error('cannot draw Mia Schulz.'));

  expect(log.readEntries()[0].message).toBe('Error: cannot draw … ….');
});

test('omits the input that a parser quotes', () => {
  const log = createLog();

  log.logError('test', new SyntaxError('"{"lastArtistName":"Mia" is not valid JSON'));

  expect(log.readEntries()[0].message).toBe('SyntaxError: "…" is not valid JSON');
});

test('keeps the cause between two quoted values', () => {
  const log = createLog();

  log.logError('test', new Error('model "a" failed', { cause: new TypeError('no mesh "b"') }));

  expect(log.readEntries()[0].message).toBe('Error: model "…" failed ← TypeError: no mesh "…"');
});

test('keeps an entry in memory when it cannot be stored', () => {
  const storage = createMemoryKeyValueStorage();
  jest.spyOn(storage, 'setString').mockImplementation(() => {
    throw new Error('disk is full');
  });
  const log = createLog(storage);

  log.logError('test', new Error('first'));

  expect(log.readEntries().map(({ operation }) => operation)).toEqual(['errorLog.save', 'test']);
});

test('starts again from a corrupt stored list', () => {
  const storage = createMemoryKeyValueStorage();
  storage.setString('errorLog', '{');

  expect(createLog(storage).readEntries()).toMatchObject([{ operation: 'errorLog.load' }]);
});
