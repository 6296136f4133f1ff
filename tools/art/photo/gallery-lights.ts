import { DirectionalLight, MathUtils, Vector3, type Sphere } from 'three';

// Two neighbouring lights at the upper left approximate a soft key light. The overhead light
// darkens the crevices, and the last one separates the outline from a dark wall.
const LIGHTS = [
  { azimuth: -46, elevation: 41, intensity: 1, color: '#fff5e8', castShadow: true },
  { azimuth: -40, elevation: 37, intensity: 1, color: '#fff5e8', castShadow: true },
  { azimuth: 20, elevation: 80, intensity: 0.8, color: '#ffffff', castShadow: true },
  { azimuth: 122, elevation: 4, intensity: 1.3, color: '#e4edff', castShadow: false },
];

export function getDirection(azimuthDegrees: number, elevationDegrees: number): Vector3 {
  return new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevationDegrees),
    MathUtils.degToRad(azimuthDegrees),
  );
}

/** The lights follow `cameraAzimuthDegrees`, so that every view is lit from its upper left. */
export function createGalleryLights(
  { center, radius }: Sphere,
  cameraAzimuthDegrees: number,
): DirectionalLight[] {
  const extent = radius * 1.3;
  return LIGHTS.map(({ azimuth, elevation, intensity, color, castShadow }) => {
    const light = new DirectionalLight(color, intensity);
    const direction = getDirection(azimuth + cameraAzimuthDegrees, elevation);
    light.position.copy(center).addScaledVector(direction, 2 * extent);
    light.target.position.copy(center);
    light.target.updateMatrixWorld();
    light.castShadow = castShadow;
    light.shadow.mapSize.set(768, 768);
    light.shadow.radius = 6;
    light.shadow.normalBias = extent * 0.014;
    light.shadow.bias = -0.002;
    Object.assign(light.shadow.camera, {
      left: -extent,
      right: extent,
      top: extent,
      bottom: -extent,
      near: extent,
      far: 4 * extent,
    });
    return light;
  });
}
