import { ViroNode, ViroSphere } from '@reactvision/react-viro';
import { memo, type ReactElement } from 'react';
import type { Vector3Tuple } from 'three';

import { NEUTRAL_SHAPE_RADIUS_M } from '@/constants/layout';
import { findById, type CollectibleObject, type ContentPackage } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { convertToViroRotation } from '@/rendering/viro/euler-angles';
import { GlbModel } from '@/rendering/viro/host/glb-model';
import {
  getObjectMaterialName,
  getSurfaceMaterialName,
  NEUTRAL_MATERIAL_NAME,
} from '@/rendering/viro/materials';

import type { ModelUris } from './use-model-uris';

interface PartSlotNodeProps {
  content: ContentPackage;
  modelUris: ModelUris;
  part: Part | null;
}

/** A permanent node with at most one child: iOS loses a child that is inserted before a sibling. */
export const PartSlotNode = memo(function PartSlotNode({
  part,
  ...modelProps
}: PartSlotNodeProps): ReactElement {
  return (
    <ViroNode>
      {part && <PartModel key={`${part.id} ${part.objectId}`} part={part} {...modelProps} />}
    </ViroNode>
  );
});

interface PartModelProps {
  content: ContentPackage;
  modelUris: ModelUris;
  part: Part;
}

function PartModel({ content, modelUris, part }: PartModelProps): ReactElement {
  const object = findById(content.objects, part.objectId);
  const materialNames = [getMaterialName(content, object, part.surfaceId)];
  const scale: Vector3Tuple = [part.scale, part.scale, part.scale];
  const rotation = convertToViroRotation(part.rotation);
  const transform = { position: part.position, rotation, scale };

  // `materials` does not change the texture of a GLB's meshes; `shaderOverrides` does.
  return object ? (
    <GlbModel
      source={{ uri: modelUris.get(object.id) }}
      shaderOverrides={materialNames}
      {...transform}
    />
  ) : (
    <ViroSphere radius={NEUTRAL_SHAPE_RADIUS_M} materials={materialNames} {...transform} />
  );
}

function getMaterialName(
  content: ContentPackage,
  object: CollectibleObject | undefined,
  surfaceId: string | null,
): string {
  if (surfaceId === null) {
    return object ? getObjectMaterialName(object) : NEUTRAL_MATERIAL_NAME;
  }
  const surface = findById(content.surfaces, surfaceId);
  return surface ? getSurfaceMaterialName(surface) : NEUTRAL_MATERIAL_NAME;
}
