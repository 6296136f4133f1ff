import { createStore, type StoreApi } from 'zustand/vanilla';

import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';
import type { EditContext } from '@/domain/figure/edit-context';
import type { GetGeometry } from '@/domain/figure/figure';
import { getGuideStep, type GuideProgress } from '@/domain/figure/guides/guide-steps';
import { createHistory, type History } from '@/domain/figure/history';
import type { Viewport } from '@/domain/figure/projection';
import { frameFigure, type StageFraming } from '@/domain/figure/stage-camera';
import { FRONT_ANGLES } from '@/domain/orbit-camera';
import type { Size } from '@/domain/size';

import {
  getViewport,
  hasParts,
  IDLE,
  isGestureActive,
  type EditError,
  type EditorState,
  type Interaction,
} from './editor-state';

/** Keep the framed figure clear of the handles and the save indicator. In points. */
const FRAME_MARGINS = { side: 44, bottom: 20 };

export interface EditorOptions {
  creationId: string;
  initialParts: readonly Part[];
  frontAzimuthRad: number;
  /** In points. */
  screenSize: Size;
  getGeometry: GetGeometry;
  generateId: () => string;
  getCollectedObjectIds: () => readonly string[];
  isCreationFinished: () => boolean;
  saveParts: (parts: readonly Part[]) => void;
  saveFrontAzimuth: (frontAzimuthRad: number) => void;
}

/** One gesture. Its methods do nothing once its interaction has ended. */
export interface GestureSession<Input> {
  /** `input` describes the whole gesture so far. */
  update: (input: Input) => void;
  finish: () => void;
  cancel: () => void;
}

interface FigureChanges {
  history?: History;
  selectedPartId?: string | null;
  guideProgress?: GuideProgress | null;
}

export interface ActionContext extends EditContext {
  viewport: Viewport;
}

/** The state transitions from which the editor's actions are built. */
export interface EditorCore {
  options: EditorOptions;
  store: StoreApi<EditorState>;
  /** Runs `action` on the committed figure, unless a gesture is active or the figure is hidden. */
  runAction: (action: (context: ActionContext) => EditError | null | void) => EditError | null;
  /** Like `runAction`, for an action that starts a session. */
  beginGesture: <Input>(
    start: (context: ActionContext) => GestureSession<Input> | null,
  ) => GestureSession<Input> | null;
  /** Returns null while the figure is hidden. */
  getActionContext: () => ActionContext | null;
  /** Ends the interaction, applies `changes`, and updates the guide step, panel and framing. */
  commit: (changes?: FigureChanges) => void;
  /** Returns a session that drives `interaction` for as long as it is the active one. */
  startSession: <Input>(
    interaction: Interaction,
    update: (input: Input) => void,
  ) => GestureSession<Input>;
  /** Commits what the active interaction shows. */
  finishInteraction: () => void;
  cancelInteraction: () => void;
  getOverviewFraming: (state: EditorState) => StageFraming;
}

export function createEditorCore(options: EditorOptions): EditorCore {
  const { creationId, getGeometry, generateId, getCollectedObjectIds } = options;
  const store = createStore(() => createInitialState(options));
  const { getState, setState } = store;
  let activeSession: object | null = null;

  function getOverviewFraming({ history, guide, layout }: EditorState): StageFraming {
    const parts = [...history.present, ...(guide?.step?.ghostParts ?? [])];
    const { left, top, right, bottom } = layout.figureArea;
    const area = {
      left: left + FRAME_MARGINS.side,
      top,
      right: right - FRAME_MARGINS.side,
      bottom: bottom - FRAME_MARGINS.bottom,
    };
    return frameFigure({ parts, getGeometry }, area, layout.height);
  }

  function getGuide(history: History, progress: GuideProgress | null): EditorState['guide'] {
    const { guide, history: previousHistory } = getState();
    if (history === previousHistory && progress === guide?.progress) {
      return guide;
    }
    const figure = { parts: history.present, getGeometry };
    return progress && { progress, step: getGuideStep(figure, progress, getCollectedObjectIds()) };
  }

  function commit(changes: FigureChanges = {}): void {
    const previous = getState();
    const {
      history = previous.history,
      selectedPartId = previous.selectedPartId,
      guideProgress = previous.guide?.progress ?? null,
    } = changes;
    const state: EditorState = {
      ...previous,
      history,
      selectedPartId: findById(history.present, selectedPartId)?.id ?? null,
      guide: getGuide(history, guideProgress),
      interaction: IDLE,
    };
    if (hasParts(state) !== hasParts(previous) || changes.guideProgress !== undefined) {
      state.panelView = hasParts(state) || state.guide ? 'actions' : 'ideas';
    }
    const isFramingStale =
      history !== previous.history || state.guide !== previous.guide || isGestureActive(previous);
    if (isFramingStale && !state.isZoomed) {
      state.stageCamera = { ...state.stageCamera, ...getOverviewFraming(state) };
    }
    activeSession = null;
    setState(state);
  }

  function finishInteraction(): void {
    const { interaction } = getState();
    if ('commit' in interaction) {
      interaction.commit();
    } else if (interaction.kind !== 'idle') {
      commit();
    }
  }

  function cancelInteraction(): void {
    const { interaction } = getState();
    commit('commit' in interaction ? { selectedPartId: interaction.previousSelectedPartId } : {});
  }

  function getActionContext(): ActionContext | null {
    const state = getState();
    const viewport = getViewport(state);
    return (
      viewport && {
        parts: state.history.present,
        getGeometry,
        viewport,
        cameraPose: viewport.cameraPose,
        isSymmetryEnabled: state.isSymmetryEnabled,
        creationId,
        generateId,
        isObjectCollected: (objectId) => getCollectedObjectIds().includes(objectId),
      }
    );
  }

  const runAction: EditorCore['runAction'] = (action) => {
    if (isGestureActive(getState())) {
      return 'gestureActive';
    }
    // Commits and closes an open Surface sheet.
    finishInteraction();
    const context = getActionContext();
    return context ? (action(context) ?? null) : 'figureHidden';
  };

  const beginGesture: EditorCore['beginGesture'] = (start) => {
    if (isGestureActive(getState())) {
      return null;
    }
    finishInteraction();
    const context = getActionContext();
    return context && start(context);
  };

  function startSession<Input>(
    interaction: Interaction,
    update: (input: Input) => void,
  ): GestureSession<Input> {
    const runWhileActive = (action: () => void): void => {
      if (activeSession === session) {
        action();
      }
    };
    const session: GestureSession<Input> = {
      update: (input) => runWhileActive(() => update(input)),
      finish: () => runWhileActive(finishInteraction),
      cancel: () => runWhileActive(cancelInteraction),
    };
    activeSession = session;
    setState({ interaction });
    return session;
  }

  setState({ stageCamera: { ...getState().stageCamera, ...getOverviewFraming(getState()) } });

  return {
    options,
    store,
    runAction,
    beginGesture,
    getActionContext,
    commit,
    startSession,
    finishInteraction,
    cancelInteraction,
    getOverviewFraming,
  };
}

function createInitialState(options: EditorOptions): EditorState {
  const { initialParts, frontAzimuthRad, screenSize } = options;
  const { width, height } = screenSize;
  return {
    history: createHistory(initialParts),
    selectedPartId: null,
    interaction: IDLE,
    isSymmetryEnabled: false,
    guide: null,
    isAutosavePending: false,
    panelView: initialParts.length > 0 ? 'actions' : 'ideas',
    layout: {
      width,
      height,
      windowOffset: { x: 0, y: 0 },
      figureArea: { left: 0, top: 0, right: width, bottom: height },
    },
    renderer: 'stage',
    arCameraPose: null,
    stageCamera: {
      azimuth: frontAzimuthRad,
      elevation: FRONT_ANGLES.elevation,
      target: [0, 0, 0],
      distance: 1,
      targetScreenY: height / 2,
    },
    isZoomed: false,
    frontAzimuthRad,
  };
}
