import type { LogError } from '@/services/error-log';

interface HermesRuntime {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
}

/** Logs each uncaught exception before React Native handles it, and each unhandled rejection. */
export function logUncaughtErrors(logError: LogError): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('uncaught.exception', error);
    defaultHandler(error, isFatal);
  });

  // React Native tracks rejections only in development builds.
  const { HermesInternal } = globalThis as { HermesInternal?: HermesRuntime | null };
  HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_rejectionId, error) {
      logError('uncaught.rejection', error);
      console.error(error);
    },
  });
}
