import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import type { Part } from '@/domain/creation';
import { frameBounds, getCameraPose } from '@/domain/orbit-camera';
import type { ModelLibrary } from '@/services/model-library';

import { FigureCanvas } from './figure-canvas';
import { getExhibitBounds } from './scene/exhibit-framing';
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
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const { angles, gesture } = useTurntable({
    initialAzimuthRad: frontAzimuthRad,
    turnsOnce,
    isMotionReduced: useReducedMotion(),
  });
  const bounds = useMemo(() => getExhibitBounds(parts, modelLibrary), [parts, modelLibrary]);
  const cameraPose = useMemo(
    () => (aspectRatio ? getCameraPose(frameBounds(bounds, aspectRatio, angles)) : null),
    [bounds, aspectRatio, angles],
  );

  useEffect(() => onAzimuthChange?.(angles.azimuth), [angles.azimuth, onAzimuthChange]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAspectRatio(layout.height > 0 ? layout.width / layout.height : null);
  }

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
