import { Color, LatheGeometry, Mesh, Path, ShaderMaterial, type Box3 } from 'three';

import { sceneColors } from '@/constants/colors';

/** `low` is a disc to build on, `tall` a column that leaves the frame, `none` only the shadow. */
export type PlinthVariant = 'low' | 'tall' | 'none';

const MIN_RADII_M: Record<PlinthVariant, number> = { low: 0.16, tall: 0.04, none: 0.04 };
const HEIGHT_TO_RADIUS_RATIOS: Record<PlinthVariant, number> = { low: 0.16, tall: 8, none: 0 };
const BEVEL_TO_RADIUS_RATIO = 0.025;
const FOOTPRINT_MARGIN_FACTOR = 1.55;
const MIN_RADIUS_TO_FIGURE_HEIGHT_RATIO = 0.24;
/** A part whose lowest point is below this height stands on the plinth. */
const CONTACT_HEIGHT_M = 0.02;

const VERTEX_SHADER = /* glsl */ `
  varying vec3 viewNormal;
  varying float normalY;

  void main() {
    viewNormal = normalMatrix * normal;
    normalY = normalize(normal).y;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
  }
`;

// A matcap would shade the flat top by the camera's elevation and turn it grey from the front.
const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 litColor;
  uniform vec3 shadedColor;
  varying vec3 viewNormal;
  varying float normalY;

  void main() {
    float incidence = dot(normalize(viewNormal), normalize(vec3(-0.6, 0.0, 0.8)));
    float sideLight = 0.82 * pow(0.5 + 0.5 * incidence, 4.0);
    gl_FragColor = vec4(mix(shadedColor, litColor, mix(sideLight, 1.0, normalY)), 1.0);
    #include <colorspace_fragment>
  }
`;

/** Returns a radius that supports every part in `partBounds` that stands on the plinth. */
export function getPlinthRadius(partBounds: readonly Box3[], variant: PlinthVariant): number {
  const footprintRadii = partBounds
    .filter(({ min }) => min.y < CONTACT_HEIGHT_M)
    .map(({ min, max }) => {
      const centerDistance = Math.hypot(min.x + max.x, min.z + max.z) / 2;
      const partRadius = Math.max(max.x - min.x, max.z - min.z) / 2;
      return centerDistance + partRadius * FOOTPRINT_MARGIN_FACTOR;
    });
  const figureHeight = Math.max(0, ...partBounds.map(({ max }) => max.y));

  return Math.max(
    MIN_RADII_M[variant],
    figureHeight * MIN_RADIUS_TO_FIGURE_HEIGHT_RATIO,
    ...footprintRadii,
  );
}

/** Returns a plinth of radius 1 whose top face is centred on the origin. */
export function createPlinth(variant: PlinthVariant): Mesh {
  const bevel = BEVEL_TO_RADIUS_RATIO;
  const profile = new Path()
    .moveTo(1, -bevel - HEIGHT_TO_RADIUS_RATIOS[variant])
    .lineTo(1, -bevel)
    .absarc(1 - bevel, -bevel, bevel, 0, Math.PI / 2)
    .lineTo(0, 0);
  const material = new ShaderMaterial({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      litColor: { value: new Color(sceneColors.plinth) },
      shadedColor: { value: new Color(sceneColors.plinthShade) },
    },
  });
  const plinth = new Mesh(new LatheGeometry(profile.getPoints(2), 96), material);
  plinth.visible = variant !== 'none';
  return plinth;
}
