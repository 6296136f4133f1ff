import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

const MIN_TABLET_SIDE = 600;

interface ScreenLayout {
  isTablet: boolean;
  /** A style that clears the left and right insets and adds the screen's gutter. */
  sidePadding: { paddingLeft: number; paddingRight: number };
  /** The window's width less `sidePadding`. */
  contentWidth: number;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const gutter = isTablet ? spacing.section : spacing.lg;
  const paddingLeft = insets.left + gutter;
  const paddingRight = insets.right + gutter;

  return {
    isTablet,
    sidePadding: { paddingLeft, paddingRight },
    contentWidth: width - paddingLeft - paddingRight,
  };
}
