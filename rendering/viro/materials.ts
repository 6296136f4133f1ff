import { ViroMaterials, type ViroMaterial } from '@reactvision/react-viro';

import { colorTokens, sceneColors } from '@/constants/colors';
import type { CollectibleObject, ContentPackage, Finish, Surface } from '@/domain/content';

export const NEUTRAL_MATERIAL_NAME = 'neutral';
export const FLOOR_RING_MATERIAL_NAME = 'floor_ring';
export const OBJECT_BACKDROP_MATERIAL_NAME = 'backdrop';

// Metals keep some diffuse colour, so they are not black until the lighting environment has loaded.
const FINISH_PARAMETERS: Record<Finish, Pick<ViroMaterial, 'roughness' | 'metalness'>> = {
  matte: { roughness: 0.85, metalness: 0 },
  glossy: { roughness: 0.25, metalness: 0 },
  metal: { roughness: 0.35, metalness: 0.8 },
};

export function getObjectMaterialName(object: CollectibleObject): string {
  return `object_${object.id}`;
}

export function getSurfaceMaterialName(surface: Surface): string {
  return `surface_${surface.id}`;
}

// `shaderOverrides` copies only the properties that a material names, so this names all of them.
function createTexturedMaterial({ texture, finish }: CollectibleObject | Surface): ViroMaterial {
  return {
    lightingModel: 'PBR',
    diffuseColor: 'white',
    diffuseTexture: texture,
    wrapS: 'Repeat',
    wrapT: 'Repeat',
    ...FINISH_PARAMETERS[finish],
  };
}

/** Call for each navigator: iOS deletes every material when a navigator unmounts. */
export function registerMaterials({ objects, surfaces }: ContentPackage): void {
  const materials: Record<string, ViroMaterial> = {
    [FLOOR_RING_MATERIAL_NAME]: { lightingModel: 'Constant', diffuseColor: colorTokens.goldLight },
    [OBJECT_BACKDROP_MATERIAL_NAME]: {
      lightingModel: 'Constant',
      diffuseColor: colorTokens.text,
      cullMode: 'Front',
    },
    [NEUTRAL_MATERIAL_NAME]: {
      lightingModel: 'PBR',
      diffuseColor: sceneColors.neutralSurface,
      ...FINISH_PARAMETERS.matte,
    },
  };
  for (const object of objects) {
    materials[getObjectMaterialName(object)] = createTexturedMaterial(object);
  }
  for (const surface of surfaces) {
    materials[getSurfaceMaterialName(surface)] = createTexturedMaterial(surface);
  }
  ViroMaterials.createMaterials(materials);
}
