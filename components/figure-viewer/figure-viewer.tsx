import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { Part } from '@/domain/creation';
import { frameBounds, getCameraPose } from '@/domain/orbit-camera';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { FigureCanvas } from '@/rendering/three/figure-canvas';
import { getExhibitBounds } from '@/rendering/three/scene/exhibit-framing';
import type { ModelLibrary } from '@/services/model-library';

import { useTurntable } from './use-turntable';

interface FigureViewerProps {
  modelLibrary: ModelLibrary;
  parts: readonly Part[];
  /** Describes the figure to screen readers. */
  label: string;
  /** False unmounts the canvas and keeps the viewing angle. */
  isVisible: boolean;
  /** Turns the figure once after mounting, unless motion is reduced. */
  turnsOnce?: boolean;
  hasPlinth?: boolean;
  /** The side that is shown first. */
  frontAzimuthRad?: number;
  onAzimuthChange?: (azimuthRad: number) => void;
}

/** Fills its parent with a figure on a tall plinth, which a drag or a tap turns. */
export function FigureViewer({
  modelLibrary,
  parts,
  label,
  isVisible,
  turnsOnce = false,
  hasPlinth = true,
  frontAzimuthRad = 0,
  onAzimuthChange,
}: FigureViewerProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const { angles, gesture } = useTurntable({
    initialAzimuthRad: frontAzimuthRad,
    turnsOnce,
    isMotionReduced: useReducedMotion(),
  });
  const bounds = useMemo(() => getExhibitBounds(parts, modelLibrary), [parts, modelLibrary]);
  const cameraPose = useMemo(
    () => size && getCameraPose(frameBounds(bounds, size.width / size.height, angles)),
    [bounds, size, angles],
  );

  useEffect(() => onAzimuthChange?.(angles.azimuth), [angles.azimuth, onAzimuthChange]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        {isVisible && cameraPose && (
          <FigureCanvas
            modelLibrary={modelLibrary}
            parts={parts}
            cameraPose={cameraPose}
            plinth={hasPlinth ? 'tall' : 'none'}
          />
        )}
      </View>
    </GestureDetector>
  );
}
