import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MathUtils } from 'three';

import { MAX_FONT_SCALE } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

export const TILE_GAP = 6;
const SIDE_PANEL_WIDTHS = { phone: 344, tablet: 380 };
const MAX_SIDE_PANEL_FRACTION = 0.48;
const TABLET_GRID_TILE_SIZE = 110;
const MIN_REGULAR_FIGURE_AREA_WIDTH = 370;
/** The width that the widest row of labels, the five actions in German, needs at font scale 1. */
const UNSCALED_LABEL_ROW_WIDTH = 310;

interface PanelLayout {
  /** In landscape the panel stands right of the figure; otherwise it lies below. */
  isSidePanel: boolean;
  /** Includes the right inset. 0 in portrait. */
  sidePanelWidth: number;
  /** The panel's width less the right inset. */
  contentWidth: number;
  isFigureAreaNarrow: boolean;
  tileSize: number;
  /** The largest font scale at which a row of controls fits `contentWidth` without scrolling. */
  maxLabelFontScale: number;
  /** On a phone in landscape, the guide's card and the Symmetry switch move into the panel. */
  isFigureAreaShort: boolean;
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
  const contentWidth = (isSidePanel ? sidePanelWidth : width) - insets.right;
  const gridTileSize = isTablet ? TABLET_GRID_TILE_SIZE : sizes.tile;

  return {
    isSidePanel,
    sidePanelWidth,
    contentWidth,
    isFigureAreaNarrow: width - sidePanelWidth - insets.left < MIN_REGULAR_FIGURE_AREA_WIDTH,
    tileSize: isSidePanel ? gridTileSize : getRowTileSize(contentWidth),
    maxLabelFontScale: MathUtils.clamp(contentWidth / UNSCALED_LABEL_ROW_WIDTH, 1, MAX_FONT_SCALE),
    isFigureAreaShort: isSidePanel && !isTablet,
  };
}

/** Returns a size near `sizes.tile` at which the row ends in half a tile, to show that it scrolls. */
export function getRowTileSize(contentWidth: number): number {
  const rowWidth = contentWidth - spacing.lg;
  const visibleTileCount = Math.floor(rowWidth / (sizes.tile + TILE_GAP)) + 0.5;
  return Math.round(rowWidth / visibleTileCount) - TILE_GAP;
}
