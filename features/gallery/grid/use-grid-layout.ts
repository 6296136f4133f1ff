import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { getGridLayout, type GridLayout } from './grid-layout';

const MAX_COLUMN_COUNTS = { portrait: 3, landscapeTablet: 4, landscapePhone: 6 };

export function useGridLayout(): GridLayout {
  const { contentWidth, isTablet } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const landscapeShape = isTablet ? 'landscapeTablet' : 'landscapePhone';
  const maxColumnCount = MAX_COLUMN_COUNTS[useIsLandscape() ? landscapeShape : 'portrait'];

  return useMemo(
    () => getGridLayout(contentWidth, fontScale, maxColumnCount),
    [contentWidth, fontScale, maxColumnCount],
  );
}
