import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Rect } from 'react-native-safe-area-context';

import type { Part } from '@/domain/creation';
import { FigureCanvas } from '@/rendering/three/figure-canvas';
import {
  getExhibitAngles,
  getExhibitBounds,
  getStandingCameraPose,
} from '@/rendering/three/scene/exhibit-framing';
import type { ModelLibrary } from '@/services/model-library';

import { getPositionStyle } from './postcard-layout';

/** Room below the origin for the feet and the shadow, as a fraction of the area's width. */
const BOTTOM_MARGIN_RATIO = 0.1;

interface PostcardFigureProps {
  modelLibrary: ModelLibrary;
  parts: readonly Part[];
  frontAzimuthRad: number;
  /** The figure fits into `area` and stands on the centre of its bottom edge. */
  area: Rect;
}

export function PostcardFigure({
  modelLibrary,
  parts,
  frontAzimuthRad,
  area,
}: PostcardFigureProps): ReactElement {
  const bottomMargin = area.width * BOTTOM_MARGIN_RATIO;
  const bounds = useMemo(() => getExhibitBounds(parts, modelLibrary), [parts, modelLibrary]);
  const angles = getExhibitAngles(frontAzimuthRad);

  return (
    <View style={getPositionStyle({ ...area, height: area.height + bottomMargin })}>
      <FigureCanvas
        modelLibrary={modelLibrary}
        parts={parts}
        cameraPose={getStandingCameraPose(bounds, angles, area, bottomMargin)}
        plinth="none"
      />
    </View>
  );
}
