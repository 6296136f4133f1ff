import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, and on every phone in landscape. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
