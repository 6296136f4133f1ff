import type { ReactElement } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/layout';
import type { Sculpture } from '@/domain/content';
import { useIsLandscape } from '@/hooks/use-is-landscape';

import { BlurredPhoto, SculpturePhoto } from './sculpture-photo';

/** The share of a portrait screen that Hunt's panels cover. */
const PANEL_HEIGHT_RATIO = 0.25;

interface SculptureBackdropProps {
  sculpture: Sculpture;
  /** True lowers the photo, so that a header does not cover the sculpture's top. */
  isBelowHeader?: boolean;
}

/** The whole photo in place of the camera image. Fills the screen. */
export function SculptureBackdrop({
  sculpture,
  isBelowHeader = false,
}: SculptureBackdropProps): ReactElement {
  const top = useSafeAreaInsets().top + (isBelowHeader ? sizes.touchTarget : 0);
  const { height } = useSafeAreaFrame();
  const bottom = useIsLandscape() ? 0 : height * PANEL_HEIGHT_RATIO;

  return <SculpturePhoto sculpture={sculpture} insets={{ top, bottom }} />;
}

/** The photo as a dim, unfocused background. Fills its parent. */
export function BlurredSculptureBackdrop({
  sculpture,
}: Pick<SculptureBackdropProps, 'sculpture'>): ReactElement {
  return <BlurredPhoto source={sculpture.photo} />;
}
