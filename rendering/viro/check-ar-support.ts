import { isARSupportedOnDevice } from '@reactvision/react-viro';

const RETRY_DELAY_MS = 250;
const MAX_RETRY_COUNT = 12;

/** Android rejects with "UNSUPPORTED", "UNKNOWN" or, while ARCore is still checking, "TRANSIENT". */
export async function checkArSupport(): Promise<boolean> {
  for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount++) {
    try {
      return (await isARSupportedOnDevice()).isARSupported;
    } catch (error) {
      if (!(error instanceof Error && error.message === 'TRANSIENT')) {
        return false;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
  return false;
}
