import {
  Mesh,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
  type BufferGeometry,
  type Object3D,
} from 'three';

import { sceneColors } from '@/constants/colors';
import { memoizeByIdentity } from '@/domain/figure/memoize-by-identity';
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
  const getGeometryCopy = memoizeByIdentity((geometry: BufferGeometry) => geometry.clone());
  const getMatcap = memoizeByIdentity(createTexture);
  const getSurfaceMaterial = memoizeByIdentity(
    ({ finish, image }: SurfaceAppearance) =>
      new SurfaceMaterial({
        matcap: getMatcap(modelLibrary.matcapImages[finish]),
        map: createSurfaceTexture(image),
      }),
  );
  const neutralMaterial = new SurfaceMaterial({
    matcap: getMatcap(modelLibrary.matcapImages.matte),
    color: sceneColors.neutralSurface,
  });

  return {
    getGeometry: (objectId) => getGeometryCopy(modelLibrary.getGeometry(objectId)),
    getMaterial(objectId, surfaceId) {
      const appearance = modelLibrary.findAppearance(objectId, surfaceId);
      return appearance ? getSurfaceMaterial(appearance) : neutralMaterial;
    },
  };
}

/** Adds a mesh to `parent` that is never culled, and whose `matrixWorld` the caller sets. */
export function addPartMesh(parent: Object3D): Mesh {
  const mesh = new Mesh();
  mesh.matrixWorldAutoUpdate = false;
  mesh.frustumCulled = false;
  parent.add(mesh);
  return mesh;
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
