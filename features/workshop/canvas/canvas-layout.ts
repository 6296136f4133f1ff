import { sizes, spacing } from '@/constants/layout';
import { createCollider } from '@/domain/figure/collider';
import { projectSphere } from '@/domain/figure/projection';
import { getSelectionLayout, type SelectionLayout } from '@/domain/figure/selection-handles';
import { frameFigure, type StageFraming } from '@/domain/figure/stage-camera';
import type { EditorStores } from '@/features/workshop/workshop-context';
import { getViewport } from '@/store/workshop/view-store';
import { getSelectedPart } from '@/store/workshop/workshop-store';

const SAVE_INDICATOR_HEIGHT = 24;
const SCALE_CONTROL_WIDTH = sizes.touchTarget + spacing.md;

/** Returns the framing that shows the whole figure between the toolbar and the panel or sheet. */
export function getOverviewFraming({ workshopStore, viewStore }: EditorStores): StageFraming {
  const { width, height, toolbarHeight, panelHeight, sheetHeight } = viewStore.getState().layout;
  const headroom = sheetHeight === null ? SAVE_INDICATOR_HEIGHT + spacing.lg : 0;
  const area = {
    left: spacing.sm,
    top: toolbarHeight + headroom,
    right: width - spacing.sm,
    bottom: height - (sheetHeight ?? panelHeight),
  };
  return frameFigure(workshopStore.getState().getFigure(), area, height);
}

/** Returns the ring and handles of the selected part, or null when none is in front of the camera. */
export function getCurrentSelectionLayout(stores: EditorStores): SelectionLayout | null {
  const workshop = stores.workshopStore.getState();
  const view = stores.viewStore.getState();
  const part = getSelectedPart(workshop);
  const viewport = getViewport(view);
  if (!part || !viewport) {
    return null;
  }

  const { width, height, toolbarHeight, panelHeight, sheetHeight } = view.layout;
  const area = {
    left: 0,
    top: toolbarHeight + SAVE_INDICATOR_HEIGHT,
    right: width - SCALE_CONTROL_WIDTH,
    bottom: height - panelHeight,
  };
  const { sphere } = createCollider(part, workshop.getFigure().getGeometry);
  const projectedPart = projectSphere(viewport, sphere);
  // A sheet blocks touches on the figure, so the ring only marks the part.
  if (projectedPart && sheetHeight !== null) {
    return { ring: { ...projectedPart, radius: projectedPart.radius + spacing.sm }, handles: {} };
  }
  return projectedPart && getSelectionLayout(projectedPart, area);
}
