import { logUncaughtErrors } from './uncaught-errors';

const error = new Error('uncaught');

function installHandlers() {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  const logError = jest.fn();
  logUncaughtErrors(logError);
  return {
    logError,
    defaultHandler,
    reportException: setGlobalHandler.mock.lastCall[0],
    reportRejection: enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled,
  };
}

test('logs a fatal exception before React Native ends the app', () => {
  const { logError, defaultHandler, reportException } = installHandlers();
  defaultHandler.mockImplementation(() => {
    throw new Error('terminated');
  });

  expect(() => reportException(error, true)).toThrow('terminated');

  expect(logError).toHaveBeenCalledWith('uncaught.exception', error);
});

test('logs an unhandled rejection', () => {
  const { logError, reportRejection } = installHandlers();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  reportRejection(1, error);

  expect(logError).toHaveBeenCalledWith('uncaught.rejection', error);
});
