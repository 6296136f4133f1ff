import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { getCurrentParts, type Renderer } from '@/features/workshop/editor/editor-state';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import type { ModelLibrary } from '@/services/model-library';

import { ArView } from './ar-view';
import { FirstPartMarker, StageSpotlight } from './empty-stage';
import { FigureOverlay, SymmetryLine } from './figure-overlay';
import { GestureLayer } from './gesture-layer';
import { StageView } from './stage-view';
import { useFigureMarks } from './use-figure-marks';

interface WorkshopCanvasProps {
  modelLibrary: ModelLibrary;
  renderer: Renderer | null;
  /** See `ArCamera.viewKey`. */
  arViewKey: number | null;
  hasPanel: boolean;
}

/** Stacks the renderer, the marks on the figure and the gesture layer, behind the controls. */
export function WorkshopCanvas({
  modelLibrary,
  renderer,
  arViewKey,
  hasPanel,
}: WorkshopCanvasProps): ReactElement {
  const editor = useEditor();
  const isVisible = useIsScreenVisible();
  const marks = useFigureMarks();
  const isEmpty = useEditorState((state) => getCurrentParts(state).length === 0 && !state.guide);
  const isStage = renderer === 'stage';
  const canvasRef = useRef<View>(null);
  const { sidePanelWidth } = usePanelLayout();
  const insets = useSafeAreaInsets();
  // Both renderers centre the figure, so the canvas is symmetric about the area beside the panel.
  const right = hasPanel ? Math.max(sidePanelWidth - insets.left, 0) : 0;

  useLayoutEffect(() => editor.setRenderer(renderer), [editor, renderer]);

  function reportLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    editor.updateLayout({ width: layout.width, height: layout.height });
    canvasRef.current?.measure((_x, _y, _width, _height, x, y) =>
      editor.updateLayout({ windowOffset: { x, y } }),
    );
  }

  return (
    <View
      ref={canvasRef}
      collapsable={false}
      testID="workshop-canvas"
      onLayout={reportLayout}
      style={[StyleSheet.absoluteFill, { right }]}
    >
      {renderer !== 'ar' && <Backdrop variant="stage" />}
      {isStage && isEmpty && <StageSpotlight />}
      {isStage && <SymmetryLine marks={marks} />}
      <View style={[StyleSheet.absoluteFill, styles.renderer]}>
        {arViewKey !== null && renderer === 'ar' && <ArView key={arViewKey} />}
        {isVisible && isStage && <StageView modelLibrary={modelLibrary} />}
      </View>
      {isStage && isEmpty && <FirstPartMarker />}
      <FigureOverlay marks={marks} />
      <GestureLayer />
    </View>
  );
}

const styles = StyleSheet.create({
  renderer: { pointerEvents: 'none' },
});
