import { Matrix4, type BufferGeometry } from 'three';

import type { PlacedPart } from '@/tools/art/photo/figure-view';
import type { GeometryLookup } from '@/tools/art/photo/mesh-geometry';
import { getVertices } from '@/tools/art/photo/vertices';

import type { Composition, PartDefinition } from './composition';
import {
  createVector,
  getCenteredMatrix,
  getCopyTransforms,
  getSpanningMatrix,
} from './part-transform';
import {
  areInContact,
  createSolid,
  getFrontSurfacePoint,
  getGapVector,
  isOnPlinth,
  type Solid,
} from './solid';

const JOINT_OVERLAP_CM = 0.3;

function getPartMatrix(part: PartDefinition, geometry: BufferGeometry, solids: Solid[]): Matrix4 {
  const shapeVertices = getVertices(geometry);
  if ('from' in part) {
    return getSpanningMatrix(part, shapeVertices);
  }
  const center = 'on' in part ? getFrontSurfacePoint(solids, ...part.on) : createVector(part.at);
  return getCenteredMatrix(part, center, shapeVertices);
}

/** Moves a part that touches nothing into contact with whatever is nearest. */
function joinPart(geometry: BufferGeometry, matrix: Matrix4, supports: Solid[]): Solid {
  const solid = createSolid(geometry, matrix);
  if (isOnPlinth(solid) || supports.some((support) => areInContact(solid, support))) {
    return solid;
  }
  const gap = getGapVector(solid, supports);
  const offset = gap.setLength(gap.length() + JOINT_OVERLAP_CM);
  return createSolid(geometry, new Matrix4().makeTranslation(offset).multiply(matrix));
}

export function assembleFigure(
  composition: Composition,
  getGeometry: GeometryLookup,
): PlacedPart[] {
  const placedParts: PlacedPart[] = [];
  const solids: Solid[] = [];
  for (const part of composition.parts) {
    const geometry = getGeometry(part.shape);
    const partMatrix = getPartMatrix(part, geometry, solids);
    for (const copyTransform of getCopyTransforms(part)) {
      const solid = joinPart(geometry, copyTransform.multiply(partMatrix), solids);
      solids.push(solid);
      placedParts.push({
        objectId: part.shape,
        materialId: part.material ?? composition.material ?? part.shape,
        matrix: solid.matrix.toArray(),
      });
    }
  }
  return placedParts;
}
