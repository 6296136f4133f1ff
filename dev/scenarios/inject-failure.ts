import { injectStorageFaults, type StorageFaults } from '@/dev/storage/storage-faults';
import type { AppDependencies } from '@/services/app-dependencies';

import type { Scenario } from './scenarios';

// Operations that follow each other more closely than this belong to one attempt.
const ATTEMPT_GAP_MS = 500;

/** Returns a predicate that fails the first attempt at each write and passes its retry. */
function createWriteFailurePredicate(getTimestamp: () => number): () => boolean {
  let hasPreviousOperationFailed = false;
  let previousOperationAt = -Infinity;

  return () => {
    const isNewAttempt = getTimestamp() - previousOperationAt > ATTEMPT_GAP_MS;
    const shouldFail = isNewAttempt && !hasPreviousOperationFailed;
    hasPreviousOperationFailed = shouldFail;
    previousOperationAt = getTimestamp();
    return shouldFail;
  };
}

function rejectFirstCall<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let callCount = 0;
  return async () => {
    callCount += 1;
    if (callCount === 1) {
      throw new Error('injected failure of the first call');
    }
    return operation();
  };
}

export function injectFailure(
  baseDependencies: AppDependencies,
  failure: Scenario['failure'],
): AppDependencies & { faults: StorageFaults } {
  const dependencies = injectStorageFaults(baseDependencies);
  const { databaseFile, faults, getTimestamp, loadModelLibrary } = dependencies;

  if (failure === 'write') {
    const shouldWriteFail = createWriteFailurePredicate(getTimestamp);
    // Start-up runs PRAGMA statements, which must pass.
    faults.failWhen(
      ({ kind, target }) => kind === 'write' && !target.startsWith('PRAGMA') && shouldWriteFail(),
    );
  }
  if (failure === 'corruptDatabase') {
    faults.failWhen(
      ({ target }) => target.startsWith('DELETE'),
      'database disk image is malformed',
    );
  }
  if (failure === 'readParts') {
    let readCount = 0;
    faults.failWhen(
      ({ kind, target }) => kind === 'read' && target.includes('FROM Part') && readCount++ === 0,
    );
  }
  if (failure === 'openDatabase') {
    dependencies.databaseFile = {
      ...databaseFile,
      openConnection: rejectFirstCall(databaseFile.openConnection),
    };
  }
  if (failure === 'loadModels') {
    dependencies.loadModelLibrary = rejectFirstCall(loadModelLibrary);
  }
  return dependencies;
}
