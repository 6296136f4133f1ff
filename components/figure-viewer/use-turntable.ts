import { useEffect, useMemo, useState } from 'react';
import { Easing } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { durationsMs } from '@/constants/motion';
import { rotateOrbit, type OrbitAngles } from '@/domain/orbit-camera';
import { getExhibitAngles } from '@/rendering/three/scene/exhibit-framing';
import { startTween } from '@/rendering/three/start-tween';

/** A drag that starts vertically is left to the enclosing scroll view or sheet. */
const ACTIVATION_OFFSET_X = 8;
const FLING_DURATION_MS = 700;
const TAP_STEP_RAD = -Math.PI / 3;

interface Spin {
  azimuthDelta: number;
  durationMs: number;
  easing: (progress: number) => number;
}

const FULL_TURN: Spin = {
  azimuthDelta: -2 * Math.PI,
  durationMs: 3200,
  easing: Easing.inOut(Easing.cubic),
};

interface TurntableOptions {
  initialAzimuthRad: number;
  turnsOnce: boolean;
  isMotionReduced: boolean;
}

interface Turntable {
  angles: OrbitAngles;
  gesture: ComposedGesture;
}

/**
 * Camera angles that follow a drag and decelerate after it. A tap turns one step, for visitors who
 * cannot drag. `turnsOnce` starts with one full turn.
 */
export function useTurntable({
  initialAzimuthRad,
  turnsOnce,
  isMotionReduced,
}: TurntableOptions): Turntable {
  const [angles, setAngles] = useState(getExhibitAngles(initialAzimuthRad));
  const [spin, setSpin] = useState(turnsOnce && !isMotionReduced ? FULL_TURN : null);

  useEffect(() => {
    if (spin) {
      return runSpin(spin, (step) =>
        setAngles((current) => ({ ...current, azimuth: current.azimuth + step })),
      );
    }
  }, [spin]);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('turntable-pan')
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
      .onStart(() => setSpin(null))
      .onChange(({ changeX, changeY }) =>
        setAngles((current) => rotateOrbit(current, changeX, changeY)),
      )
      .onEnd(({ velocityX }) => setSpin(isMotionReduced ? null : createFling(velocityX)));
    const tap = Gesture.Tap()
      .withTestId('turntable-tap')
      .runOnJS(true)
      .maxDistance(ACTIVATION_OFFSET_X)
      .onStart(() => setSpin(createStep(isMotionReduced ? 0 : durationsMs.slow)));
    return Gesture.Race(pan, tap);
  }, [isMotionReduced]);

  return { angles, gesture };
}

function createStep(durationMs: number): Spin {
  return { azimuthDelta: TAP_STEP_RAD, durationMs, easing: Easing.out(Easing.cubic) };
}

/** `velocityX` is in points per second. A cubic ease-out starts at three times its mean speed. */
function createFling(velocityX: number): Spin {
  const translationX = (velocityX * (FLING_DURATION_MS / 1000)) / 3;
  return {
    azimuthDelta: rotateOrbit(getExhibitAngles(0), translationX, 0).azimuth,
    durationMs: FLING_DURATION_MS,
    easing: Easing.out(Easing.cubic),
  };
}

/** Calls `onStep` with each frame's share of `azimuthDelta`. Returns a function that stops it. */
function runSpin(
  { azimuthDelta, durationMs, easing }: Spin,
  onStep: (azimuthStep: number) => void,
): () => void {
  let appliedProgress = 0;
  return startTween(
    durationMs,
    (progress) => {
      onStep(azimuthDelta * (progress - appliedProgress));
      appliedProgress = progress;
    },
    easing,
  );
}
