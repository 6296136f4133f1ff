import { RepeatWrapping, SRGBColorSpace, Texture, type BufferGeometry } from 'three';

import { sceneColors } from '@/constants/colors';
import type { Finish } from '@/domain/content';
import type { TextureImage } from '@/services/asset-reader';
import type { ModelLibrary, SurfaceAppearance } from '@/services/model-library';

import { SurfaceMaterial } from './surface-material';

export interface SceneResources {
  getGeometry: (objectId: string) => BufferGeometry;
  getMaterial: (objectId: string, surfaceId: string | null) => SurfaceMaterial;
}

/**
 * Creates the geometries, textures and materials of one scene on first use. Scenes share none of
 * them, because a renderer adds a dispose listener to whatever it draws and never removes it: a
 * shared geometry would keep every past renderer alive. The GL context frees the GPU's copies.
 */
export function createSceneResources(modelLibrary: ModelLibrary): SceneResources {
  const getMatcap = memoize((finish: Finish) => createTexture(modelLibrary.matcapImages[finish]));
  const getMaterial = memoize((appearance: SurfaceAppearance | undefined) =>
    appearance
      ? new SurfaceMaterial({
          matcap: getMatcap(appearance.finish),
          map: createSurfaceTexture(appearance.image),
        })
      : new SurfaceMaterial({ matcap: getMatcap('matte'), color: sceneColors.neutralSurface }),
  );

  return {
    getGeometry: memoize((objectId: string) => modelLibrary.getGeometry(objectId).clone()),
    getMaterial: (objectId, surfaceId) =>
      getMaterial(modelLibrary.findAppearance(objectId, surfaceId)),
  };
}

function createTexture(image: TextureImage): Texture {
  const texture = new Texture(image);
  texture.colorSpace = SRGBColorSpace;
  texture.needsUpdate = true;
  return texture;
}

function createSurfaceTexture(image: TextureImage): Texture {
  const texture = createTexture(image);
  texture.wrapS = RepeatWrapping;
  texture.wrapT = RepeatWrapping;
  // glTF puts v = 0 at the top of the image.
  texture.flipY = false;
  return texture;
}

function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
