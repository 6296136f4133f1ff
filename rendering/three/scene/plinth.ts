import { Color, LatheGeometry, Mesh, Path, ShaderMaterial } from 'three';

import { sceneColors } from '@/constants/colors';
import { PLINTH_HEIGHT_TO_RADIUS_RATIOS, type PlinthVariant } from '@/domain/figure/plinth';

const BEVEL_TO_RADIUS_RATIO = 0.025;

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

/** Returns a plinth of radius 1 whose top face is centred on the origin. */
export function createPlinth(variant: PlinthVariant): Mesh {
  const bevel = BEVEL_TO_RADIUS_RATIO;
  const profile = new Path()
    .moveTo(1, -PLINTH_HEIGHT_TO_RADIUS_RATIOS[variant])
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
