import type { Vector3 } from 'three';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraPose } from '@/domain/camera-pose';
import type { Viewport } from '@/domain/figure/projection';
import { getStagePose, type StageCamera } from '@/domain/figure/stage-camera';
import { FRONT_ANGLES } from '@/domain/orbit-camera';

/** In points. The renderer fills the screen, and the controls cover its top and bottom. */
interface WorkshopLayout {
  width: number;
  height: number;
  toolbarHeight: number;
  panelHeight: number;
  /** Null while no sheet is open. */
  sheetHeight: number | null;
}

/** State that changes up to once a frame, and is therefore kept out of the screen's React state. */
export interface ViewState {
  layout: WorkshopLayout;
  /** The active renderer's camera. Null while it shows no figure, as when AR looks for the floor. */
  cameraPose: CameraPose | null;
  stageCamera: StageCamera;
  /** True after the visitor zoomed in, which suspends automatic framing. */
  isZoomed: boolean;
  isEditGestureActive: boolean;
  /** Where the dragged part touches the figure. */
  dragContactPoint: Vector3 | null;

  updateLayout: (changes: Partial<WorkshopLayout>) => void;
  updateStageCamera: (changes: Partial<StageCamera>) => void;
}

export type ViewStore = StoreApi<ViewState>;

export function getViewport({ cameraPose, layout }: ViewState): Viewport | null {
  return cameraPose && { cameraPose, width: layout.width, height: layout.height };
}

export function createViewStore(width: number, height: number): ViewStore {
  return createStore<ViewState>((set, get) => ({
    layout: { width, height, toolbarHeight: 0, panelHeight: 0, sheetHeight: null },
    cameraPose: null,
    stageCamera: { ...FRONT_ANGLES, target: [0, 0, 0], distance: 1, targetScreenY: height / 2 },
    isZoomed: false,
    isEditGestureActive: false,
    dragContactPoint: null,

    updateLayout: (changes) => set({ layout: { ...get().layout, ...changes } }),

    updateStageCamera(changes) {
      const stageCamera = { ...get().stageCamera, ...changes };
      set({ stageCamera, cameraPose: getStagePose(stageCamera, get().layout.height) });
    },
  }));
}
