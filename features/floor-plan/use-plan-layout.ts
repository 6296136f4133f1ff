import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import type { Floor } from '@/domain/floor-plan';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

/** At the default font size, a smaller room cannot hold its name, count and objects. */
const MIN_DETAILED_ROOM_SIDE = 124;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
/** In landscape, the list of rooms takes the remainder. */
const MAX_LANDSCAPE_WIDTH_FRACTION = 0.5;

export interface PlanLayout {
  width: number;
  height: number;
  /** False when a room is too small for its details, which a list then shows. */
  isDetailed: boolean;
}

/** Fits the plan of `floor` into the screen below the header. Null without a `floor`. */
export function usePlanLayout(floor: Floor | undefined): PlanLayout | null {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useScreenLayout();
  const isLandscape = useIsLandscape();
  if (!floor) {
    return null;
  }

  const maxWidth = contentWidth * (isLandscape ? MAX_LANDSCAPE_WIDTH_FRACTION : 1);
  const captionHeight = isLandscape ? 0 : sizes.touchTarget;
  const maxHeight =
    frame.height - insets.top - HEADER_HEIGHT - captionHeight - insets.bottom - spacing.sm;
  const width = Math.min(maxWidth, maxHeight * floor.aspectRatio);
  const height = width / floor.aspectRatio;
  const isDetailed = floor.rooms.every(
    ({ plan }) =>
      plan &&
      Math.min(plan.width * width, plan.height * height) >= MIN_DETAILED_ROOM_SIDE * fontScale,
  );
  return { width, height, isDetailed };
}
