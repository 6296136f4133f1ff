import { Vector3 } from 'three';
import { shallow } from 'zustand/vanilla/shallow';

import { isMarkerInView, type MarkerAnchor } from '@/domain/tracking/marker-geometry';
import type { TrackingEvent } from '@/domain/tracking/reduce-tracking';

import type { CameraScene } from './camera-scene';

export const FRAME_INTERVAL_MS = 25;
/** ARCore first detects a marker that fills this fraction of the camera's frame. */
const MIN_FRAME_COVERAGE = 0.25;
/** The area of a 4:3 frame whose longer side spans 60°, in square metres at a distance of 1 m. */
const FRAME_AREA_AT_ONE_METER = 1;
/** From mounting a marker until its restart begins. */
const IMAGE_ADDITION_MS = 25;

/** The durations are assumptions, since no phone has been measured. */
export interface PhoneProfile {
  platform: 'ios' | 'android';
  /** From mounting the view until the first frame. */
  startMs: number;
  /** The frozen picture that each added marker causes. Restarts run one after another. */
  restartMs: number;
  /** From the start or the last restart until the camera tracks. */
  recoveryMs: number;
  /** How long a marker must fill the frame to be detected. */
  detectionMs: number;
}

export const PHONE_PROFILES = {
  android: { platform: 'android', startMs: 800, restartMs: 300, recoveryMs: 700, detectionMs: 200 },
  ios: { platform: 'ios', startMs: 800, restartMs: 0, recoveryMs: 700, detectionMs: 200 },
} satisfies Record<string, PhoneProfile>;

export interface SimulatedSession {
  addMarker: (sculptureId: string, now: number) => void;
  /** Sends the events of one frame. Returns false while the picture is frozen or not yet there. */
  processFrame: (scene: CameraScene, now: number) => boolean;
}

/** Starts a session that sends `dispatch` the events that Viro's views would send on a phone. */
export function startSimulatedSession(
  profile: PhoneProfile,
  dispatch: (event: TrackingEvent) => void,
  startedAt: number,
): SimulatedSession {
  const isAndroid = profile.platform === 'android';
  const addedIds = new Set<string>();
  const anchors = new Map<string, MarkerAnchor>();
  const fillingSince = new Map<string, number>();
  let freeze = { from: startedAt, to: startedAt + profile.startMs };
  let previousFreezeEnd = -Infinity;
  // Android's first state equals Viro's initial value, so it is not reported.
  let wasTracking: boolean | null = isAndroid ? false : null;
  let previousPose: number[] = [];

  function addMarker(sculptureId: string, now: number): void {
    addedIds.add(sculptureId);
    if (profile.restartMs === 0) {
      return;
    }
    const from = now + IMAGE_ADDITION_MS;
    if (from <= freeze.to) {
      freeze = { ...freeze, to: freeze.to + profile.restartMs };
    } else {
      previousFreezeEnd = freeze.to;
      freeze = { from, to: from + profile.restartMs };
    }
  }

  function processFrame(scene: CameraScene, now: number): boolean {
    if (now >= freeze.from && now < freeze.to) {
      return false;
    }
    const recoveredAt = (now < freeze.from ? previousFreezeEnd : freeze.to) + profile.recoveryMs;
    const isTracking =
      now >= recoveredAt && !scene.isTrackingLost && !(isAndroid && scene.isLightLow);

    if (isTracking !== wasTracking) {
      wasTracking = isTracking;
      previousPose = [];
      dispatch({ type: 'cameraTrackingChanged', isTracking });
    }
    sendCameraPose(scene, isTracking);
    dispatch({ type: 'lightMeasured', isPoor: scene.isLightLow });
    if (!isTracking) {
      fillingSince.clear();
      removeAnchors();
      return true;
    }
    sendAnchors(scene, now);
    dispatch({ type: 'floorHitTested', position: scene.isFloorVisible ? [0, 0, 0] : null });
    dispatch({ type: 'frameTracked' });
    return true;
  }

  function sendCameraPose({ viewport }: CameraScene, isTracking: boolean): void {
    const cameraPose: typeof viewport.cameraPose =
      isAndroid && !isTracking
        ? { ...viewport.cameraPose, forward: [0, 0, -1], up: [0, 1, 0] }
        : viewport.cameraPose;
    const pose = [...cameraPose.position, ...cameraPose.forward, viewport.width, viewport.height];
    if (!shallow(pose, previousPose)) {
      previousPose = pose;
      dispatch({ type: 'cameraMoved', viewport: { ...viewport, cameraPose } });
    }
  }

  // ARKit keeps its anchors.
  function removeAnchors(): void {
    if (isAndroid) {
      anchors.forEach(({ sculptureId }) => dispatch({ type: 'anchorRemoved', sculptureId }));
      anchors.clear();
    }
  }

  function sendAnchors(scene: CameraScene, now: number): void {
    const { plaques, viewport, isFrameDropped } = scene;
    const visiblePlaques = plaques.filter(
      (plaque) => addedIds.has(plaque.sculptureId) && isMarkerInView(plaque, viewport),
    );
    const updateAnchor = (plaque: MarkerAnchor, isSeen: boolean): void => {
      const anchor = { ...plaque, isTracked: isAndroid ? isSeen : null };
      const previousAnchor = anchors.get(anchor.sculptureId);
      if (
        previousAnchor?.isTracked !== anchor.isTracked ||
        !shallow(previousAnchor.rotation, anchor.rotation)
      ) {
        anchors.set(anchor.sculptureId, anchor);
        dispatch({ type: 'anchorUpdated', anchor });
      }
    };

    const fillingIds = visiblePlaques
      .filter((plaque) => getFrameCoverage(plaque, scene) >= MIN_FRAME_COVERAGE)
      .map(({ sculptureId }) => sculptureId);
    [...fillingSince.keys()]
      .filter((id) => !fillingIds.includes(id))
      .forEach((id) => fillingSince.delete(id));
    fillingIds.forEach((id) => fillingSince.set(id, fillingSince.get(id) ?? now));

    for (const plaque of visiblePlaques) {
      const detectedAt = (fillingSince.get(plaque.sculptureId) ?? Infinity) + profile.detectionMs;
      if (anchors.has(plaque.sculptureId) || now >= detectedAt) {
        updateAnchor(plaque, !isFrameDropped);
      }
    }
    for (const anchor of anchors.values()) {
      if (!visiblePlaques.some(({ sculptureId }) => sculptureId === anchor.sculptureId)) {
        updateAnchor(anchor, false);
      }
    }
  }

  dispatch({ type: 'sessionStarted', restartsPerMarker: isAndroid });
  return { addMarker, processFrame };
}

function getFrameCoverage(plaque: MarkerAnchor, { viewport }: CameraScene): number {
  const distanceM = new Vector3(...plaque.position).distanceTo(
    new Vector3(...viewport.cameraPose.position),
  );
  return plaque.widthM ** 2 / (FRAME_AREA_AT_ONE_METER * distanceM ** 2);
}
