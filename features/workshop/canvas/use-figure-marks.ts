import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Vector3 } from 'three';

import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import { createCollider } from '@/domain/figure/collider';
import type { GetGeometry } from '@/domain/figure/figure';
import { getJointPoint, getSymmetryPlane } from '@/domain/figure/gestures';
import {
  projectPoint,
  projectSphere,
  type ProjectedSphere,
  type ScreenPoint,
} from '@/domain/figure/projection';
import {
  getCurrentParts,
  getPreview,
  getViewport,
  isGestureActive,
} from '@/features/workshop/editor/editor-state';
import { useWorkshop } from '@/features/workshop/workshop-context';

import type { DisplayState } from './display-store';

/** The joint's dot would cover a smaller part, such as an eye. In points. */
const MIN_RADIUS_WITH_JOINT = 20;
/** From the twin's centre. Its bounding sphere would put the badge far from a long part. */
const TWIN_BADGE_OFFSET = 30;
const JOINT_INPUTS = ['parts', 'selectedPartId', 'interaction', 'guide'] as const;

/** Where the flat marks on the figure lie on the screen. */
export interface FigureMarks {
  /** Encloses the selected part in AR, which draws no outline. */
  selectionRing?: ProjectedSphere | null;
  /** The joint of the selected part, else of the guide's ghost. */
  jointPoint?: ScreenPoint | null;
  /** Beside the part that Symmetry edits together with the selected one. */
  twinPoint?: ScreenPoint | null;
  /** Where the symmetry plane meets the plinth. */
  symmetryPoint?: ScreenPoint | null;
}

/** Updates a shared value when the camera or the parts change, without a React render. */
export function useFigureMarks(): SharedValue<FigureMarks> {
  const { editor, displayStore } = useWorkshop();
  const marks = useSharedValue<FigureMarks>({});

  useEffect(() => {
    let jointPoint: Vector3 | null = null;

    function updateMarks(state: DisplayState, previousState?: DisplayState): void {
      // Finding a joint searches two meshes, which a moving camera need not repeat.
      if (JOINT_INPUTS.some((key) => state[key] !== previousState?.[key])) {
        jointPoint = getJointMarkPoint(state, editor.getGeometry);
      }
      marks.set(getFigureMarks(state, jointPoint, editor.getGeometry));
    }

    updateMarks(displayStore.getState());
    return displayStore.subscribe(updateMarks);
  }, [editor, displayStore, marks]);

  return marks;
}

function getFigureMarks(
  state: DisplayState,
  jointPoint: Vector3 | null,
  getGeometry: GetGeometry,
): FigureMarks {
  const viewport = getViewport(state);
  if (!viewport) {
    return {};
  }
  const { parts, renderer, isSymmetryEnabled } = state;
  const projectPart = (part: Part | undefined): ProjectedSphere | null =>
    part ? projectSphere(viewport, createCollider(part, getGeometry).sphere) : null;
  const selectedPart = findById(parts, state.selectedPartId);
  const selection = projectPart(selectedPart);
  const isTooSmallForJoint = selection !== null && selection.radius < MIN_RADIUS_WITH_JOINT;
  const marks: FigureMarks = {
    selectionRing: renderer === 'ar' ? selection : null,
    jointPoint: jointPoint && !isTooSmallForJoint ? projectPoint(viewport, jointPoint) : null,
  };

  const committedParts = state.history.present;
  const planePart = findById(committedParts, state.selectedPartId) ?? committedParts.at(0);
  if (isSymmetryEnabled && planePart) {
    const twin = projectPart(findById(parts, selectedPart?.twinPartId ?? null));
    marks.twinPoint = twin && { x: twin.x, y: twin.y - TWIN_BADGE_OFFSET };
    const figure = { parts: committedParts, getGeometry, cameraPose: viewport.cameraPose };
    const plane = getSymmetryPlane(figure, planePart.id);
    marks.symmetryPoint = projectPoint(viewport, plane.coplanarPoint(new Vector3()));
  }
  return marks;
}

function getJointMarkPoint(state: DisplayState, getGeometry: GetGeometry): Vector3 | null {
  const preview = getPreview(state);
  if (preview && isGestureActive(state)) {
    return preview.jointPoint;
  }
  if (state.parts !== getCurrentParts(state)) {
    // The parts are still settling.
    return null;
  }
  return state.selectedPartId === null
    ? (state.guide?.step?.jointPoint ?? null)
    : getJointPoint({ parts: state.parts, getGeometry }, state.selectedPartId);
}
