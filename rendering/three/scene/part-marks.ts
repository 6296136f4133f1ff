import { BackSide, Color, Group, ShaderMaterial, Vector2, type Material, type Mesh } from 'three';

import { colorTokens } from '@/constants/colors';
import type { Part } from '@/domain/creation';
import { memoizeByIdentity } from '@/domain/figure/memoize-by-identity';
import { getPartMatrix } from '@/domain/figure/part-matrix';

import { addPartMesh, type SceneResources } from './scene-resources';

const SELECTION_OUTLINE_WIDTH = 3;
const THIN_OUTLINE_WIDTH = 2;
const GHOST_OPACITY = 0.45;

// The back faces of a part, offset along their normals by a constant width on the screen.
const OUTLINE_VERTEX_SHADER = /* glsl */ `
  uniform float outlineWidth;
  uniform vec2 viewportSize;

  void main() {
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    vec2 screenNormal = normalize(normalMatrix * normal).xy;
    gl_Position.xy += screenNormal * 2.0 * outlineWidth / viewportSize * gl_Position.w;
  }
`;

const OUTLINE_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 outlineColor;

  void main() {
    gl_FragColor = vec4(outlineColor, 1.0);
    #include <colorspace_fragment>
  }
`;

export interface PartMarks {
  /** Outlined in gold. */
  selectedPart?: Part;
  /** Outlined in graphite. */
  twinPart?: Part;
  /** Translucent and outlined in gold. They are not among the figure's parts. */
  ghostParts: readonly Part[];
}

interface PartMarkLayer {
  group: Group;
  setMarks: (marks: PartMarks) => void;
}

export function createPartMarkLayer(resources: SceneResources): PartMarkLayer {
  const selectionOutline = createOutlineMaterial(colorTokens.gold, SELECTION_OUTLINE_WIDTH);
  const twinOutline = createOutlineMaterial(colorTokens.text, THIN_OUTLINE_WIDTH);
  const ghostOutline = createOutlineMaterial(colorTokens.gold, THIN_OUTLINE_WIDTH);
  // Sorts it after the ghost, whose depth then hides the outline's interior.
  ghostOutline.transparent = true;
  const getGhostMaterial = memoizeByIdentity((material: Material) =>
    Object.assign(material.clone(), { transparent: true, opacity: GHOST_OPACITY }),
  );
  const group = new Group();
  const meshes: Mesh[] = [];
  let visibleCount = 0;

  function showMesh(part: Part, material: Material): void {
    const mesh = (meshes[visibleCount] ??= addPartMesh(group));
    mesh.geometry = resources.getGeometry(part.objectId);
    mesh.material = material;
    mesh.matrixWorld = getPartMatrix(part);
    mesh.visible = true;
    visibleCount += 1;
    mesh.renderOrder = visibleCount;
  }

  function setMarks({ selectedPart, twinPart, ghostParts }: PartMarks): void {
    meshes.forEach((mesh) => (mesh.visible = false));
    visibleCount = 0;
    if (selectedPart) {
      showMesh(selectedPart, selectionOutline);
    }
    if (twinPart) {
      showMesh(twinPart, twinOutline);
    }
    for (const part of ghostParts) {
      showMesh(part, getGhostMaterial(resources.getMaterial(part.objectId, part.surfaceId)));
      showMesh(part, ghostOutline);
    }
  }

  return { group, setMarks };
}

/** `width` is in points. */
function createOutlineMaterial(color: string, width: number): ShaderMaterial {
  const viewportSize = new Vector2();
  const material = new ShaderMaterial({
    vertexShader: OUTLINE_VERTEX_SHADER,
    fragmentShader: OUTLINE_FRAGMENT_SHADER,
    side: BackSide,
    uniforms: {
      outlineColor: { value: new Color(color) },
      outlineWidth: { value: width },
      viewportSize: { value: viewportSize },
    },
  });
  material.onBeforeRender = (renderer) => renderer.getSize(viewportSize);
  return material;
}
