import {
  ViroAmbientLight,
  ViroDirectionalLight,
  ViroLightingEnvironment,
} from '@reactvision/react-viro';
import { memo, type ReactElement } from 'react';
import { Vector3, type Vector3Tuple } from 'three';

import galleryLight from '@/assets/environment/gallery_light.hdr';

const AMBIENT_INTENSITY = 250;
const KEY_LIGHT_INTENSITY = 900;
const KEY_LIGHT_DIRECTION: Vector3Tuple = [0.2, -0.93, -0.3];
/** The side of the cube around `shadowCenter` in which parts cast shadows. */
const SHADOW_RANGE_M = 5;

interface SceneLightingProps {
  /** In world space. Without it, nothing casts a shadow. */
  shadowCenter?: Vector3Tuple;
  /** Multiplies `SHADOW_RANGE_M`. */
  figureScale?: number;
}

export const SceneLighting = memo(function SceneLighting({
  shadowCenter,
  figureScale = 1,
}: SceneLightingProps): ReactElement {
  const shadowRangeM = SHADOW_RANGE_M * figureScale;
  const lightPosition = new Vector3(...(shadowCenter ?? [])).addScaledVector(
    new Vector3(...KEY_LIGHT_DIRECTION),
    -shadowRangeM / 2,
  );

  return (
    <>
      <ViroLightingEnvironment source={galleryLight} />
      <ViroAmbientLight color="white" intensity={AMBIENT_INTENSITY} />
      <ViroDirectionalLight
        color="white"
        intensity={KEY_LIGHT_INTENSITY}
        direction={KEY_LIGHT_DIRECTION}
        castsShadow={shadowCenter !== undefined}
        shadowOrthographicPosition={lightPosition.toArray()}
        shadowOrthographicSize={shadowRangeM}
        shadowFarZ={shadowRangeM}
        shadowMapSize={2048}
        shadowOpacity={0.4}
      />
    </>
  );
});
