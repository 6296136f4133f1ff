import { useCallback, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  BlurredSculptureBackdrop,
  SculptureBackdrop,
} from '@/components/sculpture/sculpture-backdrop';
import { useDependencies } from '@/context/dependencies-context';
import { findById, type Sculpture } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { getLockedObject, type ScanResult } from '@/domain/tracking/scan-result';

import { ObjectOverlay } from './overlay/object-overlay';
import type { HuntCamera } from './use-hunt-camera';

// Over a photo, the object floats above the bottom panels.
const PHOTO_CIRCLE_BOTTOM_OFFSET = 330;
const PHOTO_CIRCLE_RADIUS_TO_HEIGHT_RATIO = 0.11;

interface HuntSceneProps {
  camera: HuntCamera;
  hintedSculptureId: string | null;
  result: ScanResult | null;
  /** The sculpture whose plaque code the visitor typed. */
  typedSculpture: Sculpture | null;
  onTapObject: (circle: ProjectedSphere | null) => void;
}

/** The camera image with the hidden object. A photo stands in wherever the camera is not used. */
export function HuntScene({
  camera,
  hintedSculptureId,
  result,
  typedSculpture,
  onTapObject,
}: HuntSceneProps): ReactElement {
  const { arViews, content } = useDependencies();
  const { width, height } = useSafeAreaFrame();
  const markerCircle = useSharedValue<ProjectedSphere | null>(null);
  const photoCircle = useDerivedValue<ProjectedSphere | null>(() => ({
    x: width / 2,
    y: Math.max(height / 2, height - PHOTO_CIRCLE_BOTTOM_OFFSET),
    radius: height * PHOTO_CIRCLE_RADIUS_TO_HEIGHT_RATIO,
  }));
  const moveOverlay = useCallback(
    (circle: ProjectedSphere | null) => markerCircle.set(circle),
    [markerCircle],
  );

  const circle = typedSculpture ? photoCircle : markerCircle;
  const isTappable = result?.type === 'tappable';
  const lockedObject = getLockedObject(result);
  const hintedSculpture = findById(content.sculptures, hintedSculptureId) ?? content.sculptures[0];
  const tapObject = (): void => onTapObject(circle.get());

  return (
    <>
      {camera.viewKey !== null && (
        <arViews.HuntView
          key={camera.viewKey}
          hintedSculptureId={hintedSculptureId}
          overlayObject={typedSculpture ? null : lockedObject}
          onOverlayPress={tapObject}
          onOverlayMove={moveOverlay}
        />
      )}
      {!camera.isRunning && <BlurredSculptureBackdrop sculpture={hintedSculpture} />}
      {typedSculpture && <SculptureBackdrop isBelowHeader sculpture={typedSculpture} />}
      {lockedObject && (
        <ObjectOverlay
          key={lockedObject.id}
          circle={circle}
          isTappable={isTappable}
          image={typedSculpture ? lockedObject.image : undefined}
          onPress={tapObject}
        />
      )}
    </>
  );
}
