import { MathUtils, Quaternion, Vector3 } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { interpolateFraming, type StageCamera } from '@/domain/figure/stage-camera';
import type { Editor } from '@/features/workshop/editor/create-editor';
import {
  getCurrentParts,
  isGestureActive,
  type EditorState,
} from '@/features/workshop/editor/editor-state';
import { startTween } from '@/rendering/three/start-tween';

export const SETTLE_DURATION_MS = 260;
const NEW_PART_START_SCALE_FACTOR = 0.6;

interface AnimatedState {
  parts: readonly Part[];
  stageCamera: StageCamera;
}

/** The editor's state as it is drawn: `parts` and `stageCamera` are interpolated during a tween. */
export type DisplayState = EditorState & AnimatedState;

export type DisplayStore = StoreApi<DisplayState>;

export function createDisplayStore(editor: Editor): DisplayStore {
  return createStore(() => getSettledState(editor.getState()));
}

/**
 * Copies each state of `editor` to `displayStore`. A gesture shows at once; after any other change
 * the parts and the camera move to their new positions. Returns a function that unsubscribes.
 */
export function syncDisplayStore(
  displayStore: DisplayStore,
  editor: Editor,
  isMotionReduced: boolean,
): () => void {
  let target = getSettledState(editor.getState());
  let stopTween: (() => void) | undefined;
  displayStore.setState(target);

  const unsubscribe = editor.subscribe((state) => {
    const previousTarget = target;
    target = getSettledState(state);
    const { parts, stageCamera } = displayStore.getState();
    const start = { parts, stageCamera };

    if (isMotionReduced || isGestureActive(state)) {
      stopTween?.();
      displayStore.setState(target);
      return;
    }
    displayStore.setState({ ...target, ...start });
    if (
      target.parts !== previousTarget.parts ||
      target.stageCamera !== previousTarget.stageCamera
    ) {
      stopTween?.();
      stopTween = startTween(SETTLE_DURATION_MS, (progress) =>
        displayStore.setState(progress < 1 ? interpolateState(start, target, progress) : target),
      );
    }
  });

  return () => {
    unsubscribe();
    stopTween?.();
  };
}

function getSettledState(state: EditorState): DisplayState {
  return { ...state, parts: getCurrentParts(state) };
}

function interpolateState(from: AnimatedState, to: AnimatedState, progress: number): AnimatedState {
  const interpolateAngle = (name: 'azimuth' | 'elevation'): number =>
    MathUtils.lerp(from.stageCamera[name], to.stageCamera[name], progress);

  return {
    parts: to.parts.map((part) => interpolatePart(findById(from.parts, part.id), part, progress)),
    stageCamera: {
      ...interpolateFraming(from.stageCamera, to.stageCamera, progress),
      azimuth: interpolateAngle('azimuth'),
      elevation: interpolateAngle('elevation'),
    },
  };
}

/** A new part, which has no `from`, grows. */
function interpolatePart(from: Part | undefined, to: Part, progress: number): Part {
  if (from === to) {
    return to;
  }
  const start = from ?? { ...to, scale: to.scale * NEW_PART_START_SCALE_FACTOR };
  return {
    ...to,
    position: new Vector3(...start.position).lerp(new Vector3(...to.position), progress).toArray(),
    rotation: new Quaternion(...start.rotation)
      .slerp(new Quaternion(...to.rotation), progress)
      .toArray(),
    scale: MathUtils.lerp(start.scale, to.scale, progress),
  };
}
