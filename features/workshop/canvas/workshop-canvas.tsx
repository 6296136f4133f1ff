import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Backdrop } from '@/components/ui/backdrop';
import { getCurrentParts, type Renderer } from '@/features/workshop/editor/editor-state';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useIsScreenInForeground, useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import type { ModelLibrary } from '@/services/model-library';

import { ArView } from './ar-view';
import { FirstPartMarker, Spotlight } from './empty-stage';
import { FigureOverlay, SymmetryLine } from './figure-overlay';
import { GestureLayer } from './gesture-layer';
import { StageView } from './stage-view';
import { useFigureMarks } from './use-figure-marks';

interface WorkshopCanvasProps {
  modelLibrary: ModelLibrary;
  renderer: Renderer | null;
  /** A change restarts the AR view. */
  arAttemptCount: number;
}

/** Fills the screen with the renderer, the marks on the figure and the gesture layer. */
export function WorkshopCanvas({
  modelLibrary,
  renderer,
  arAttemptCount,
}: WorkshopCanvasProps): ReactElement {
  const editor = useEditor();
  const isVisible = useIsScreenVisible();
  const isInForeground = useIsScreenInForeground();
  const marks = useFigureMarks();
  const isEmpty = useEditorState((state) => getCurrentParts(state).length === 0 && !state.guide);
  const isStage = renderer === 'stage';

  useLayoutEffect(() => editor.setRenderer(renderer), [editor, renderer]);

  return (
    <>
      {renderer !== 'ar' && <Backdrop variant="stage" />}
      {isStage && isEmpty && <Spotlight />}
      {isStage && <SymmetryLine marks={marks} />}
      <View style={[StyleSheet.absoluteFill, styles.renderer]}>
        {isInForeground && renderer === 'ar' && <ArView key={arAttemptCount} />}
        {isVisible && isStage && <StageView modelLibrary={modelLibrary} />}
      </View>
      {isStage && isEmpty && <FirstPartMarker />}
      <FigureOverlay marks={marks} />
      <GestureLayer />
    </>
  );
}

const styles = StyleSheet.create({
  renderer: { pointerEvents: 'none' },
});
