import { dirname, join, parse } from 'node:path';

import { Logger, WebIO, type Document, type Primitive } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { createEncoderModule } from 'draco3dgltf';
import { MeshoptEncoder } from 'meshoptimizer';
import { BoxGeometry, type BufferGeometry } from 'three';

import { encodeModel } from '../models/encode-model';
import { writeFilesAtomically } from '../write-files';

type DocumentEditor = (document: Document, primitive: Primitive) => unknown;

/** Writes `geometry` as GLB, or as glTF with separate files, by the extension of `path`. */
export async function writeGltf(
  path: string,
  editDocument: DocumentEditor = () => {},
  geometry: BufferGeometry = new BoxGeometry(),
): Promise<string> {
  await MeshoptEncoder.ready;
  const io = new WebIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'draco3d.encoder': await createEncoderModule(),
      'meshopt.encoder': MeshoptEncoder,
    });
  const document = await io.readBinary(new Uint8Array(await encodeModel(geometry)));
  await editDocument(document, document.getRoot().listMeshes()[0].listPrimitives()[0]);
  if (path.endsWith('.glb')) {
    writeFilesAtomically([{ path, data: Buffer.from(await io.writeBinary(document)) }]);
  } else {
    const { json, resources } = await io.writeJSON(document, { basename: parse(path).name });
    writeFilesAtomically([
      { path, data: JSON.stringify(json) },
      ...Object.entries(resources).map(([uri, bytes]) => ({
        path: join(dirname(path), uri),
        data: Buffer.from(bytes),
      })),
    ]);
  }
  return path;
}

/** A text PLY whose vertices are "x y z red green blue". */
export function formatPly(vertices: string[], faces: string[], faceCount = faces.length): string {
  return `ply\nformat ascii 1.0\nelement vertex ${vertices.length}
property double x\nproperty double y\nproperty double z
property uchar red\nproperty uchar green\nproperty uchar blue
element face ${faceCount}\nproperty list uchar int vertex_indices\nend_header
${[...vertices, ...faces].join('\n')}\n`;
}
