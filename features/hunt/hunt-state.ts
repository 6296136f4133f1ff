import {
  findById,
  getById,
  type CollectibleObject,
  type ContentPackage,
  type Quiz,
  type Sculpture,
} from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import type { ObjectStates } from '@/domain/progress';
import type { ArState } from '@/domain/tracking/ar-state';
import type { CameraProblem } from '@/hooks/use-ar-camera';

export interface Discovery {
  type: 'discovery';
  sculpture: Sculpture;
  quiz: Quiz | undefined;
  /** Set when the visitor has just tapped `object`, which was shown at `circle`. */
  find?: { object: CollectibleObject; circle: ProjectedSphere | null };
}

/** Something that covers the camera while its session runs on. */
export type HuntModal = Discovery | { type: 'keypad' | 'hint' | 'hintOrder' | 'floorPlan' };

/** The sculpture that was recognised last. It outlasts its marker: people lower the phone to read. */
export interface Recognition {
  sculptureId: string;
  source: 'marker' | 'code';
}

/** What Hunt shows. */
export type HuntState =
  | HuntModal
  | { type: 'cameraProblem'; problem: CameraProblem }
  | { type: 'starting' | 'searching' | 'coaching' }
  /** `object` is null unless the sculpture hides a locked one. */
  | { type: 'stabilizing'; object: CollectibleObject | null }
  | {
      type: 'tappable';
      sculpture: Sculpture;
      object: CollectibleObject;
      source: Recognition['source'];
    }
  /** The sculpture has nothing to find. `foundObject` was found there earlier. */
  | { type: 'card'; sculpture: Sculpture; foundObject: CollectibleObject | null };

export interface HuntInputs {
  content: ContentPackage;
  objectStates: ObjectStates;
  arState: ArState;
  cameraProblem: CameraProblem | null;
  modal: HuntModal | null;
  recognition: Recognition | null;
}

/** In order of precedence: a modal, a typed code, a locked object in view, a card, the camera. */
export function getHuntState(inputs: HuntInputs): HuntState {
  const { arState, cameraProblem, modal, recognition } = inputs;
  if (modal) {
    return modal;
  }

  const recognizedState = recognition && getSculptureState(inputs, recognition);
  if (recognizedState && recognition.source === 'code') {
    return recognizedState;
  }

  const { markerSculptureId, isMarkerStable } = arState;
  const markerState =
    markerSculptureId === null
      ? null
      : getSculptureState(inputs, { sculptureId: markerSculptureId, source: 'marker' });
  if (markerState?.type === 'tappable') {
    return isMarkerStable ? markerState : { type: 'stabilizing', object: markerState.object };
  }
  if (recognizedState?.type === 'card') {
    return recognizedState;
  }
  if (markerState && !isMarkerStable) {
    return { type: 'stabilizing', object: null };
  }

  if (cameraProblem) {
    return { type: 'cameraProblem', problem: cameraProblem };
  }
  if (arState.status !== 'running') {
    return { type: 'starting' };
  }
  return { type: arState.isCoachingVisible ? 'coaching' : 'searching' };
}

/** Returns the object that the AR view draws in front of its marker. */
export function getMarkerObject(state: HuntState): CollectibleObject | null {
  const isAtMarker =
    state.type === 'stabilizing' || (state.type === 'tappable' && state.source === 'marker');
  return isAtMarker ? state.object : null;
}

export function isObjectLockedAt(
  { content, objectStates }: Pick<HuntInputs, 'content' | 'objectStates'>,
  sculptureId: string,
): boolean {
  const { hiddenObjectId } = getById(content.sculptures, sculptureId);
  return hiddenObjectId !== null && objectStates[hiddenObjectId].status === 'locked';
}

function getSculptureState(inputs: HuntInputs, { sculptureId, source }: Recognition): HuntState {
  const sculpture = getById(inputs.content.sculptures, sculptureId);
  const object = findById(inputs.content.objects, sculpture.hiddenObjectId) ?? null;
  return object && isObjectLockedAt(inputs, sculptureId)
    ? { type: 'tappable', sculpture, object, source }
    : { type: 'card', sculpture, foundObject: object };
}
