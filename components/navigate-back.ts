import { router } from 'expo-router';

/** Opens Home when the history is empty, as it is after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
