import { Color, Mesh, RingGeometry, ShaderMaterial, Vector3, type Box3 } from 'three';

import { sceneColors } from '@/constants/colors';
import { MAX_PART_COUNT } from '@/domain/creation';

const MAX_OPACITY = 0.7;

// Ambient occlusion of the ground, with each part taken as an ellipsoid.
const VERTEX_SHADER = /* glsl */ `
  uniform int partCount;
  uniform vec3 partCenters[${MAX_PART_COUNT}];
  uniform vec3 partRadii[${MAX_PART_COUNT}];
  varying float shadowOpacity;

  void main() {
    vec3 groundPosition = (modelMatrix * vec4(position, 1.0)).xyz;
    float light = 1.0;
    for (int index = 0; index < partCount; index++) {
      // Dividing by the radii gives a unit sphere, which covers cosine / distance^2 of the sky.
      vec3 offset = (partCenters[index] - groundPosition) / partRadii[index];
      light *= 1.0 - max(offset.y, 0.0) / pow(max(length(offset), 1.0), 3.0);
    }
    float edgeFade = 1.0 - smoothstep(0.45, 1.0, length(position));
    shadowOpacity = ${MAX_OPACITY} * edgeFade * (1.0 - light);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 shadowColor;
  varying float shadowOpacity;

  void main() {
    gl_FragColor = vec4(shadowColor, shadowOpacity);
    #include <colorspace_fragment>
  }
`;

interface ContactShadow {
  /** A transparent disc of radius 1 on the ground. */
  mesh: Mesh;
  setPartBounds: (index: number, bounds: Box3) => void;
  setPartCount: (partCount: number) => void;
}

/** Draws the soft shadow of all parts in one draw call and without a shadow map. */
export function createContactShadow(): ContactShadow {
  const uniforms = {
    shadowColor: { value: new Color(sceneColors.shadow) },
    partCount: { value: 0 },
    partCenters: { value: new Float32Array(MAX_PART_COUNT * 3) },
    partRadii: { value: new Float32Array(MAX_PART_COUNT * 3) },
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

  function setPartBounds(index: number, bounds: Box3): void {
    const vector = bounds.getCenter(new Vector3());
    vector.toArray(uniforms.partCenters.value, index * 3);
    vector.subVectors(bounds.max, vector).toArray(uniforms.partRadii.value, index * 3);
  }

  function setPartCount(partCount: number): void {
    uniforms.partCount.value = partCount;
  }

  // The shadow is computed for each vertex, so the disc is finely divided.
  const geometry = new RingGeometry(0, 1, 72, 32).rotateX(-Math.PI / 2);
  return { mesh: new Mesh(geometry, material), setPartBounds, setPartCount };
}
