import { MathUtils, Quaternion, Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Sculpture } from '@/domain/content';
import type { Viewport } from '@/domain/figure/projection';
import { getCameraPose, type OrbitCamera } from '@/domain/orbit-camera';
import type { Size } from '@/domain/size';
import { DEFAULT_FOV_DEGREES, getVerticalFov } from '@/domain/tracking/field-of-view';
import { getMarkerNormal, type MarkerAnchor } from '@/domain/tracking/marker-geometry';

/** The marker then covers slightly more than `MIN_FRAME_COVERAGE`. */
export const SCAN_DISTANCE_IN_WIDTHS = 1.95;

const PLAQUE_SPACING_M = 3;
const NEIGHBOR_OFFSET_M = 0.2;
const WALK_SPEED_M_PER_MS = 0.001;
const TREMOR_PERIOD_MS = 400;
/** One frame of a 60 Hz camera. */
const FRAME_DROP_MS = 1000 / 60;
const TILT_DEGREES = { wall: 90, lectern: 40, plinthTop: 0 };
const FIGURE_ORBIT: Omit<OrbitCamera, 'azimuth'> = {
  target: [0, 0.14, 0],
  distance: 1.2,
  elevation: 0.42,
};
const LIFE_SIZE_ORBIT: typeof FIGURE_ORBIT = {
  target: [0, 0.55, 0],
  distance: 2.2,
  elevation: 0.2,
};
/** A phone in landscape has half the vertical field of view. */
const LIFE_SIZE_LANDSCAPE_ORBIT = { ...LIFE_SIZE_ORBIT, distance: 3.4 };

type PlaqueMount = keyof typeof TILT_DEGREES;

/** What the visitor does with the phone, and what the room is like. */
export interface VisitorState {
  /** Null walks along the room, away from every plaque. */
  aimedSculptureId: string | null;
  /** Null holds the phone at `SCAN_DISTANCE_IN_WIDTHS`. */
  distanceM: number | null;
  /** This sculpture's plaque hangs 20 cm to the right of the aimed one. */
  neighborSculptureId: string | null;
  /** Moves the camera to the right of the aimed plaque's centre. */
  sideOffsetM: number;
  mount: PlaqueMount;
  /** The amplitude of a sideways shake. */
  tremorDegrees: number;
  /** How often the phone misses the markers in one frame. */
  frameDropRateHz: number;
  isTrackingLost: boolean;
  isLightLow: boolean;
  isFloorVisible: boolean;
  /** Where the visitor stands on a circle around the Workshop's floor point, in radians. */
  azimuth: number;
  viewSize: Size;
}

export const INITIAL_VISITOR_STATE: VisitorState = {
  aimedSculptureId: null,
  distanceM: null,
  neighborSculptureId: null,
  sideOffsetM: 0,
  mount: 'wall',
  tremorDegrees: 0,
  frameDropRateHz: 0,
  isTrackingLost: false,
  isLightLow: false,
  isFloorVisible: false,
  azimuth: 0,
  viewSize: { width: 390, height: 844 },
};

/** What is in front of the lens in one frame. */
export interface CameraScene extends Pick<
  VisitorState,
  'isTrackingLost' | 'isLightLow' | 'isFloorVisible'
> {
  viewport: Viewport;
  plaques: MarkerAnchor[];
  isFrameDropped: boolean;
}

type PlaqueSculpture = Pick<Sculpture, 'id' | 'markerWidthM'>;
type Pose = Omit<CameraPose, 'verticalFovDegrees'>;

export function getHuntScene(
  sculptures: readonly PlaqueSculpture[],
  visitor: VisitorState,
  now: number,
): CameraScene {
  const index = sculptures.findIndex(({ id }) => id === visitor.aimedSculptureId);
  if (index < 0) {
    const lastPlaqueX = sculptures.length * PLAQUE_SPACING_M;
    const position: Pose['position'] = [lastPlaqueX + now * WALK_SPEED_M_PER_MS, 0, 0];
    return createScene(visitor, { position, forward: [1, 0, 0], up: [0, 1, 0] }, [], now);
  }

  const tilt = MathUtils.degToRad(TILT_DEGREES[visitor.mount]);
  const createPlaque = (sculpture: PlaqueSculpture, offsetM: number): MarkerAnchor => ({
    sculptureId: sculpture.id,
    widthM: sculpture.markerWidthM,
    position: [index * PLAQUE_SPACING_M + offsetM, 0, 0],
    rotation: new Quaternion().setFromAxisAngle(new Vector3(1, 0, 0), tilt).toArray(),
    isTracked: null,
  });
  const plaque = createPlaque(sculptures[index], 0);
  const neighbors = sculptures
    .filter(({ id }) => id === visitor.neighborSculptureId)
    .map((sculpture) => createPlaque(sculpture, NEIGHBOR_OFFSET_M));
  return createScene(visitor, getScanPose(plaque, visitor, now), [plaque, ...neighbors], now);
}

export function getWorkshopScene(visitor: VisitorState, isLifeSize: boolean): CameraScene {
  const { width, height } = visitor.viewSize;
  const lifeSizeOrbit = width > height ? LIFE_SIZE_LANDSCAPE_ORBIT : LIFE_SIZE_ORBIT;
  const orbit = isLifeSize ? lifeSizeOrbit : FIGURE_ORBIT;
  return createScene(visitor, getCameraPose({ ...orbit, azimuth: visitor.azimuth }), [], 0);
}

function getScanPose(plaque: MarkerAnchor, visitor: VisitorState, now: number): Pose {
  const normal = getMarkerNormal(plaque);
  const up = new Vector3(0, 0, -1).applyQuaternion(new Quaternion(...plaque.rotation));
  const tremor =
    MathUtils.degToRad(visitor.tremorDegrees) * Math.sin((2 * Math.PI * now) / TREMOR_PERIOD_MS);
  const position = new Vector3(visitor.sideOffsetM, 0, 0)
    .add(new Vector3(...plaque.position))
    .addScaledVector(normal, visitor.distanceM ?? SCAN_DISTANCE_IN_WIDTHS * plaque.widthM);
  const forward = normal.negate().applyAxisAngle(up, tremor);
  return { position: position.toArray(), forward: forward.toArray(), up: up.toArray() };
}

function createScene(
  { viewSize, frameDropRateHz, isTrackingLost, isLightLow, isFloorVisible }: VisitorState,
  pose: Pose,
  plaques: MarkerAnchor[],
  now: number,
): CameraScene {
  const verticalFovDegrees = getVerticalFov(DEFAULT_FOV_DEGREES, viewSize);
  return {
    viewport: { cameraPose: { ...pose, verticalFovDegrees }, ...viewSize },
    plaques,
    isFrameDropped: frameDropRateHz > 0 && now % (1000 / frameDropRateHz) < FRAME_DROP_MS,
    isTrackingLost,
    isLightLow,
    isFloorVisible,
  };
}
