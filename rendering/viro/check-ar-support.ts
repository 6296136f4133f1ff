import { isARSupportedOnDevice } from '@reactvision/react-viro';

import type { LogError } from '@/services/error-log';

const RETRY_DELAY_MS = 250;
const MAX_RETRY_COUNT = 12;

/** Android rejects with "UNSUPPORTED", "UNKNOWN" or, while ARCore is still checking, "TRANSIENT". */
export async function checkArSupport(logError: LogError): Promise<boolean> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      const isTransient = error instanceof Error && error.message === 'TRANSIENT';
      if (!isTransient || retryCount === MAX_RETRY_COUNT) {
        logError('ar.checkSupport', error);
        return false;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
