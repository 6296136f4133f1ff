import { durationsMs } from '@/constants/motion';

const FULL_TURN_RAD = 2 * Math.PI;
const TURN_PERIOD_S = 13;
const PERIOD_VARIATION_S = 3;
/** From 0 to 1. Slows the turn near the front, so that a flat object is seldom seen edge-on. */
const FRONT_SLOWDOWN = 0.6;
const COLLECT_SCALE_GAIN = 0.22;

/** Any `seed` selects a period, so that neighbouring previews do not turn in phase. */
export function getTurnAngle(ageS: number, seed: number): number {
  const phase = (FULL_TURN_RAD * ageS) / (TURN_PERIOD_S + PERIOD_VARIATION_S * Math.sin(seed));
  return phase - FRONT_SLOWDOWN * Math.sin(phase);
}

/** A collected object grows and spins once. The pose is neutral at the start and at the end. */
export function getCollectPose(ageS: number): { angle: number; scale: number } {
  const progress = Math.min((ageS * 1000) / durationsMs.reward, 1);
  const easedProgress = 1 - (1 - progress) ** 2;
  return {
    angle: FULL_TURN_RAD * easedProgress,
    scale: 1 + COLLECT_SCALE_GAIN * Math.sin(Math.PI * easedProgress),
  };
}
