import { CircleGeometry, Color, Mesh, ShaderMaterial, type Box3 } from 'three';

import { sceneColors } from '@/constants/colors';
import { MAX_PART_COUNT } from '@/domain/creation';

const MAX_OPACITY = 0.55;
/** How far a shadow reaches beyond a part that stands on the ground, relative to its radius. */
const SPREAD_FACTOR = 0.42;
/** How much a shadow widens for each metre between its part and the ground. */
const SPREAD_PER_HEIGHT = 0.3;

const VERTEX_SHADER = /* glsl */ `
  varying vec2 groundPosition;
  varying vec2 discPosition;

  void main() {
    groundPosition = (modelMatrix * vec4(position, 1.0)).xz;
    discPosition = position.xz;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 color;
  uniform int ellipseCount;
  uniform vec4 ellipses[${MAX_PART_COUNT}]; // Centre in xy, radii in zw.
  uniform float strengths[${MAX_PART_COUNT}];
  varying vec2 groundPosition;
  varying vec2 discPosition;

  void main() {
    float light = 1.0;
    for (int index = 0; index < ellipseCount; index++) {
      float offset = length((groundPosition - ellipses[index].xy) / ellipses[index].zw);
      light *= 1.0 - strengths[index] * (1.0 - smoothstep(0.1, 1.0, offset));
    }
    float edgeFade = 1.0 - smoothstep(0.8, 1.0, length(discPosition));
    gl_FragColor = vec4(color, ${MAX_OPACITY} * (1.0 - light) * edgeFade);
    #include <colorspace_fragment>
  }
`;

interface ContactShadow {
  /** A disc of radius 1 on the ground. */
  mesh: Mesh;
  setPartBounds: (partBounds: readonly Box3[]) => void;
}

/** Draws one soft ellipse below each part, in one draw call and without a shadow map. */
export function createContactShadow(): ContactShadow {
  const uniforms = {
    color: { value: new Color(sceneColors.shadow) },
    ellipseCount: { value: 0 },
    ellipses: { value: new Float32Array(MAX_PART_COUNT * 4) },
    strengths: { value: new Float32Array(MAX_PART_COUNT) },
  };
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
    transparent: true,
    depthWrite: false,
    // The disc is coplanar with the plinth's top face.
    polygonOffset: true,
    polygonOffsetFactor: -1,
    polygonOffsetUnits: -4,
  });

  function setPartBounds(partBounds: readonly Box3[]): void {
    uniforms.ellipseCount.value = partBounds.length;
    partBounds.forEach(({ min, max }, index) => {
      const radiusX = (max.x - min.x) / 2;
      const radiusZ = (max.z - min.z) / 2;
      const meanRadius = (radiusX + radiusZ) / 2;
      const height = Math.max(min.y, 0);
      const spread = meanRadius * SPREAD_FACTOR + height * SPREAD_PER_HEIGHT;
      const ellipse = [min.x + radiusX, min.z + radiusZ, radiusX + spread, radiusZ + spread];
      uniforms.ellipses.value.set(ellipse, index * 4);
      uniforms.strengths.value[index] = (meanRadius / (meanRadius + height)) ** 2;
    });
  }

  const geometry = new CircleGeometry(1, 48).rotateX(-Math.PI / 2);
  return { mesh: new Mesh(geometry, material), setPartBounds };
}
