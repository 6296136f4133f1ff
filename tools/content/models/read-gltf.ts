import { readFile } from 'node:fs/promises';

import {
  Logger,
  PlatformIO,
  Primitive,
  type Document,
  type GLTF,
  type Material,
  type Texture,
  type TextureInfo,
} from '@gltf-transform/core';
import { ALL_EXTENSIONS, type PBRSpecularGlossiness } from '@gltf-transform/extensions';
import { convertPrimitiveToTriangles, uninstance } from '@gltf-transform/functions';
import { createDecoderModule } from 'draco3dgltf';
import { MeshoptDecoder } from 'meshoptimizer';
import { Color } from 'three';

import { decodeKtx2 } from './decode-ktx2';
import { createPrimitiveGeometry } from './gltf-primitive';
import { createMissingLinkError, resolveLink } from './linked-files';
import { assertTriangleCount } from './model-limits';
import { getDefaultMaterialLoader, type MaterialLoader, type SourceMesh } from './source-mesh';

const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;

interface BaseColor {
  factor: number[];
  texture: Texture | null;
  textureInfo: TextureInfo | null;
}

/** Reads only the files that `resolveLink` allows, and nothing from the network. */
class LinkedFileIO extends PlatformIO {
  constructor(private readonly modelPath: string) {
    super();
  }

  protected readURI(path: string, type: 'view'): Promise<Uint8Array<ArrayBuffer>>;
  protected readURI(path: string, type: 'text'): Promise<string>;
  protected readURI(path: string, type: 'view' | 'text'): Promise<Uint8Array | string> {
    return readFile(path, type === 'text' ? 'utf8' : null);
  }

  protected dirname(): string {
    return '';
  }

  protected resolve(_: string, uri: string): string {
    return resolveLink(this.modelPath, decodeURIComponent(uri));
  }
}

/** Reads the default scene of a GLB or glTF file in its rest pose. Points and lines are left out. */
export async function readGltf(path: string): Promise<SourceMesh[]> {
  const root = (await readDocument(path)).getRoot();
  const loaders = new Map<Material | null, MaterialLoader>(
    root.listMaterials().map((material) => [material, createMaterialLoader(material)]),
  );
  const meshes: SourceMesh[] = [];
  (root.getDefaultScene() ?? root.listScenes().at(0))?.traverse((node) => {
    for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
      if ([TRIANGLE_STRIP, TRIANGLE_FAN].includes(primitive.getMode())) {
        convertPrimitiveToTriangles(primitive);
      }
      if (primitive.getMode() === TRIANGLES) {
        const material = primitive.getMaterial();
        const textureInfo = material && getBaseColor(material).textureInfo;
        const geometry = createPrimitiveGeometry(primitive, node, textureInfo);
        const loadMaterial = loaders.get(material) ?? getDefaultMaterialLoader(geometry);
        meshes.push({ geometry, loadMaterial });
      }
    }
  });
  return meshes;
}

async function readDocument(path: string): Promise<Document> {
  const io = new LinkedFileIO(path)
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .setStrictResources(false)
    .registerExtensions(ALL_EXTENSIONS);
  const jsonDocument = await io.readAsJSON(path);
  assertTriangleCount(countTriangles(jsonDocument.json));

  await MeshoptDecoder.ready;
  io.registerDependencies({
    'draco3d.decoder': await createDecoderModule(),
    'meshopt.decoder': MeshoptDecoder,
  });
  return (await io.readJSON(jsonDocument)).transform(uninstance());
}

/** Counts a mesh once for each node and instance that draws it. */
function countTriangles({ nodes = [], meshes = [], accessors = [] }: GLTF.IGLTF): number {
  const counts = nodes.flatMap(({ mesh, extensions }) => {
    const instancing = extensions?.EXT_mesh_gpu_instancing as { attributes: object } | undefined;
    const instanceCount = instancing ? accessors[Object.values(instancing.attributes)[0]].count : 1;
    const primitives = mesh === undefined ? [] : meshes[mesh].primitives;
    return primitives
      .filter(({ mode = TRIANGLES }) => mode >= TRIANGLES)
      .map(({ indices, attributes, mode = TRIANGLES }) => {
        const { count } = accessors[indices ?? attributes.POSITION];
        return instanceCount * (mode === TRIANGLES ? Math.floor(count / 3) : count - 2);
      });
  });
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Older scans keep their colours in the specular-glossiness extension. */
function getBaseColor(material: Material): BaseColor {
  const legacy = material.getExtension<PBRSpecularGlossiness>(
    'KHR_materials_pbrSpecularGlossiness',
  );
  return legacy
    ? {
        factor: legacy.getDiffuseFactor(),
        texture: legacy.getDiffuseTexture(),
        textureInfo: legacy.getDiffuseTextureInfo(),
      }
    : {
        factor: material.getBaseColorFactor(),
        texture: material.getBaseColorTexture(),
        textureInfo: material.getBaseColorTextureInfo(),
      };
}

function createMaterialLoader(material: Material): MaterialLoader {
  return async () => {
    const { factor, texture } = getBaseColor(material);
    return { color: new Color().fromArray(factor), image: texture && (await readImage(texture)) };
  };
}

async function readImage(texture: Texture): Promise<Buffer> {
  const bytes = texture.getImage();
  if (!bytes) {
    throw createMissingLinkError(texture.getURI());
  }
  return texture.getMimeType() === 'image/ktx2' ? decodeKtx2(bytes) : Buffer.from(bytes);
}
