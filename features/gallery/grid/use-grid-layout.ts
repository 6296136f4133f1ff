import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { getGridLayout, type GridLayout } from './grid-layout';

export function useGridLayout(): GridLayout {
  const { contentWidth, isTablet } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const landscapeShape = isTablet ? 'landscapeTablet' : 'landscapePhone';
  const screenShape = useIsLandscape() ? landscapeShape : 'portrait';

  return useMemo(
    () => getGridLayout(contentWidth, fontScale, screenShape),
    [contentWidth, fontScale, screenShape],
  );
}
