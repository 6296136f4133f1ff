import { formatPly } from '../testing/model-files';
import { writeTestFile } from '../testing/test-files';
import { prepareModel } from './prepare-model';

describe('refuses', () => {
  const oversizedGltf = {
    asset: { version: '2.0' },
    nodes: [{ mesh: 0 }, { mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 } }] }],
    accessors: [{ count: 4_500_000, type: 'VEC3', componentType: 5126 }],
  };

  test.each([
    ['model.fbx', 'Kaydara', 'is an FBX model. Models must be .glb'],
    ['model.glb', '', 'cannot be read'],
    ['model.glb', 'v 0 0 0', 'cannot be read'],
    ['model.stl', 'x'.repeat(100), 'cannot be read'],
    ['model.obj', 'v 0 0 0\nf 1 2 3', 'a vertex position is missing'],
    ['model.obj', 'v 0 0 0\nf 1 1 1', 'all vertices lie in one point'],
    ['points.ply', formatPly(['0 0 0 0 0 0'], []), 'contains no shape'],
    ['scan.ply', formatPly([], [], 9e6), 'has 9,000,000 triangles. The limit is 2,100,000.'],
    ['scan.gltf', JSON.stringify(oversizedGltf), 'has 3,000,000 triangles'],
  ])('%s with the cause (case %#)', async (name, text, expectedMessage) => {
    await expect(prepareModel(writeTestFile(name, text), null, 64)).rejects.toThrow(
      expectedMessage,
    );
  });
});
