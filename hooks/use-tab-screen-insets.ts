import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

interface TabScreenInsets {
  /** Clears the status bar. */
  top: number;
  /** Clears the floating navigation bar and its raised disc. */
  bottom: number;
  /** The distance from the screen's bottom edge to the navigation bar. */
  navigationBarOffset: number;
}

export function useTabScreenInsets(): TabScreenInsets {
  const insets = useSafeAreaInsets();
  const navigationBarOffset = Math.max(insets.bottom, spacing.md);

  return {
    top: insets.top + spacing.sm,
    bottom: navigationBarOffset + sizes.navigationBar + spacing.xxl + spacing.xs,
    navigationBarOffset,
  };
}
