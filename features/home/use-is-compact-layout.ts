import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 740;

/** True on a screen where the regular layout would push the hint below the navigation bar. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
