import { Box3, MathUtils, Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';
import { getModelVertices } from '@/domain/figure/model-index';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import { getCameraPose, type OrbitAngles } from '@/domain/orbit-camera';
import type { Size } from '@/domain/size';
import type { ModelLibrary } from '@/services/model-library';

import { estimatePartBounds } from '@/domain/figure/part-bounds';
import { getPlinthRadius } from '@/domain/figure/plinth';

/** Almost at eye level, as a visitor sees a work on a tall plinth. */
export const EXHIBIT_ELEVATION_RAD = 0.16;

export function getExhibitAngles(frontAzimuthRad: number): OrbitAngles {
  return { azimuth: frontAzimuthRad, elevation: EXHIBIT_ELEVATION_RAD };
}

/** Returns the bounds for `frameBounds` that keep `parts` and the plinth's top in view as they turn. */
export function getExhibitBounds(parts: readonly Part[], { getGeometry }: ModelLibrary): Box3 {
  const partBounds = parts.map((part) => estimatePartBounds(part, getGeometry(part.objectId)));
  const point = new Vector3();
  let radius = getPlinthRadius(partBounds, 'tall');
  let height = 0;

  for (const part of parts) {
    const matrix = getPartMatrix(part);
    for (const vertex of getModelVertices(getGeometry(part.objectId))) {
      point.copy(vertex).applyMatrix4(matrix);
      radius = Math.max(radius, Math.hypot(point.x, point.z));
      height = Math.max(height, point.y);
    }
  }

  // frameBounds frames the cylinder around the box, and this box is inscribed in the figure's.
  const halfSide = radius / Math.SQRT2;
  return new Box3(new Vector3(-halfSide, 0, -halfSide), new Vector3(halfSide, height, halfSide));
}

/** Narrow, so that the figure's size on screen hardly depends on its depth. */
const POSTCARD_FOV_DEGREES = 10;

/**
 * Returns a camera for a canvas that is `size.height` + `bottomMargin` points tall. The figure
 * fits into `size`, and its origin lies `bottomMargin` above the centre of the canvas's bottom edge.
 */
export function getStandingCameraPose(
  bounds: Box3,
  angles: OrbitAngles,
  size: Size,
  bottomMargin: number,
): CameraPose {
  const radius = Math.hypot(bounds.max.x, bounds.max.z);
  const pointsPerMeter = Math.min(size.width / (2 * radius), size.height / bounds.max.y);
  const halfCanvasHeightM = (size.height + bottomMargin) / 2 / pointsPerMeter;
  const targetHeightM =
    (halfCanvasHeightM - bottomMargin / pointsPerMeter) / Math.cos(angles.elevation);
  const distance = halfCanvasHeightM / Math.tan(MathUtils.degToRad(POSTCARD_FOV_DEGREES / 2));
  return {
    ...getCameraPose({ ...angles, target: [0, targetHeightM, 0], distance }),
    verticalFovDegrees: POSTCARD_FOV_DEGREES,
  };
}
