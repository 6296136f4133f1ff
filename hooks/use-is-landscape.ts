import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** True when the window is wider than tall: a screen then puts its picture beside its text. */
export function useIsLandscape(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width > height;
}
