import type { CameraPose } from '@/domain/camera-pose';
import { findById } from '@/domain/content';
import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import type { FigureEditError } from '@/domain/figure/edit-context';
import type { GesturePreview } from '@/domain/figure/gestures';
import type { GuideProgress, GuideStep } from '@/domain/figure/guides/guide-steps';
import type { History } from '@/domain/figure/history';
import type { ScreenPoint, ScreenRect, Viewport } from '@/domain/figure/projection';
import { getStagePose, type StageCamera } from '@/domain/figure/stage-camera';

/** Why an action was not applied. */
export type EditError =
  | FigureEditError
  | 'noSelection'
  /** A finished work would lose its last part. */
  | 'lastPart'
  /** No renderer shows the figure, as when AR looks for the floor or has lost tracking. */
  | 'figureHidden'
  /** Another finger holds a gesture. */
  | 'gestureActive';

export type PartInteractionKind = 'add' | 'move' | 'turn' | 'spin' | 'scale' | 'surface';

/** Edits the figure. Until it is finished, its result exists only in `preview`. */
interface PartInteraction {
  kind: PartInteractionKind;
  preview: GesturePreview;
  commit: () => void;
  /** Restored on cancellation. */
  previousSelectedPartId: string | null;
}

/** The one thing that the visitor is doing. `surface` is an open sheet; the others are gestures. */
export type Interaction = { kind: 'idle' } | { kind: 'orbit' | 'zoom' } | PartInteraction;

export type Renderer = 'stage' | 'ar';

/** What the panel shows unless the Surface sheet is open. `parts` is the parts list. */
export type PanelView = 'ideas' | 'actions' | 'parts';

/** In points. `width` and `height` are the renderer's. */
export interface EditorLayout {
  width: number;
  height: number;
  /** Where the Workshop's top left corner lies in the window. */
  windowOffset: ScreenPoint;
  /** Below the toolbar, and above or left of the panel. */
  figureArea: ScreenRect;
}

export interface EditorState {
  history: History;
  selectedPartId: string | null;
  interaction: Interaction;
  isSymmetryEnabled: boolean;
  /** `step` is null once every slot is filled. */
  guide: { progress: GuideProgress; step: GuideStep | null } | null;
  isAutosavePending: boolean;

  panelView: PanelView;
  layout: EditorLayout;
  renderer: Renderer | null;
  /** In figure space. Null while AR does not show the figure. */
  arCameraPose: CameraPose | null;
  stageCamera: StageCamera;
  /** True after the visitor zoomed in, which suspends automatic framing. */
  isZoomed: boolean;
  frontAzimuthRad: number;
}

export const IDLE: Interaction = { kind: 'idle' };

export function getPreview({ interaction }: EditorState): GesturePreview | null {
  return 'preview' in interaction ? interaction.preview : null;
}

/** Returns the preview of the interaction, else the committed parts. */
export function getCurrentParts(state: EditorState): readonly Part[] {
  return getPreview(state)?.parts ?? state.history.present;
}

export function getSelectedPart(state: EditorState): Part | undefined {
  return findById(getCurrentParts(state), state.selectedPartId);
}

/** Returns undefined while a dragged object shows in the ghost's position. */
export function getGhostParts(state: EditorState): readonly Part[] | undefined {
  const isSlotPreviewed = state.interaction.kind === 'add' && getPreview(state)?.jointPoint;
  return isSlotPreviewed ? undefined : state.guide?.step?.ghostParts;
}

export function hasParts({ history }: EditorState): boolean {
  return history.present.length > 0;
}

export function isAtPartLimit({ history }: EditorState): boolean {
  return history.present.length >= MAX_PART_COUNT;
}

export function isSheetOpen({ interaction, panelView }: EditorState): boolean {
  return interaction.kind === 'surface' || panelView === 'parts';
}

export function isGestureActive({ interaction }: EditorState): boolean {
  return interaction.kind !== 'idle' && interaction.kind !== 'surface';
}

export function isFigureVisible({ renderer, arCameraPose }: EditorState): boolean {
  return renderer === 'stage' || (renderer === 'ar' && arCameraPose !== null);
}

/** Returns null while the figure is not visible. */
export function getViewport(state: EditorState): Viewport | null {
  const { width, height } = state.layout;
  if (state.renderer === 'stage') {
    return { cameraPose: getStagePose(state.stageCamera, height), width, height };
  }
  return state.renderer && state.arCameraPose && { cameraPose: state.arCameraPose, width, height };
}

/** The switch is offered for a figure that is built without a guide. */
export function canUseSymmetry(state: EditorState): boolean {
  return hasParts(state) && state.guide === null;
}
