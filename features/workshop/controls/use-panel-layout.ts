import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

const SIDE_PANEL_WIDTHS = { phone: 344, tablet: 380 };
const MAX_SIDE_PANEL_FRACTION = 0.48;
const TABLET_GRID_TILE_SIZE = 110;
const MIN_REGULAR_FIGURE_AREA_WIDTH = 370;

interface PanelLayout {
  /** In landscape the panel stands right of the figure; otherwise it lies below. */
  isSidePanel: boolean;
  /** Includes the right inset. 0 in portrait. */
  sidePanelWidth: number;
  /** The panel's width less the right inset. */
  contentWidth: number;
  isFigureAreaNarrow: boolean;
  tileSize: number;
  /** On a phone in landscape, the figure has no height to spare for the switch. */
  isSymmetrySwitchInPanel: boolean;
}

export function usePanelLayout(): PanelLayout {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isTablet } = useScreenLayout();
  const isSidePanel = useIsLandscape();
  const preferredWidth = SIDE_PANEL_WIDTHS[isTablet ? 'tablet' : 'phone'] + insets.right;
  const sidePanelWidth = isSidePanel
    ? Math.min(preferredWidth, width * MAX_SIDE_PANEL_FRACTION)
    : 0;

  return {
    isSidePanel,
    sidePanelWidth,
    contentWidth: (isSidePanel ? sidePanelWidth : width) - insets.right,
    isFigureAreaNarrow: width - sidePanelWidth - insets.left < MIN_REGULAR_FIGURE_AREA_WIDTH,
    tileSize: isSidePanel && isTablet ? TABLET_GRID_TILE_SIZE : sizes.tile,
    isSymmetrySwitchInPanel: isSidePanel && !isTablet,
  };
}
