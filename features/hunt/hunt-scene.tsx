import { useCallback, useMemo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { BlurredPhoto } from '@/components/sculpture/sculpture-photo';
import { useDependencies } from '@/context/dependencies-context';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';
import { findById, getById } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { getMarkerOrder } from '@/domain/tracking/marker-order';
import type { ArCamera } from '@/hooks/use-ar-camera';

import { getMarkerObject } from './hunt-state';
import { ObjectOverlay } from './overlay/object-overlay';
import type { Hunt } from './use-hunt';

interface HuntSceneProps {
  hunt: Hunt;
  camera: ArCamera;
}

/** The camera image with the hidden object. A blurred photo stands in where it is not used. */
export function HuntScene({ hunt, camera }: HuntSceneProps): ReactElement {
  const { state } = hunt;
  const { arViews, content } = useDependencies();
  const hintOrder = usePreferencesStore((preferences) => preferences.hintOrder);
  const objectStates = useProgressStore((progress) => progress.objectStates);
  const seenSculptures = useProgressStore((progress) => progress.seenSculptures);
  const circle = useSharedValue<ProjectedSphere | null>(null);
  const moveOverlay = useCallback(
    (nextCircle: ProjectedSphere | null) => circle.set(nextCircle),
    [circle],
  );

  const lockedSculptureIds = useMemo(
    () =>
      hintOrder
        .filter((objectId) => objectStates[objectId].status === 'locked')
        .map((objectId) => getById(content.objects, objectId).sculptureId),
    [content, hintOrder, objectStates],
  );
  const sculptureIds = useMemo(
    () => getMarkerOrder(content.sculptures, lockedSculptureIds, seenSculptures),
    [content, lockedSculptureIds, seenSculptures],
  );

  const markerObject = getMarkerObject(state);
  const isCameraShown = camera.isRunning && !(state.type === 'tappable' && state.source === 'code');
  const backdropSculpture =
    'sculpture' in state
      ? state.sculpture
      : (findById(content.sculptures, lockedSculptureIds[0] ?? null) ?? content.sculptures[0]);

  return (
    <>
      {camera.viewKey !== null && (
        <arViews.HuntView
          key={camera.viewKey}
          sculptureIds={sculptureIds}
          isCovered={hunt.isCameraCovered}
          overlayObject={markerObject}
          onOverlayMove={moveOverlay}
        />
      )}
      {!isCameraShown && <BlurredPhoto source={backdropSculpture.photo} />}
      {markerObject && (
        <ObjectOverlay
          key={markerObject.id}
          circle={circle}
          isTappable={state.type === 'tappable'}
          onPress={() => hunt.tapObject(circle.get())}
        />
      )}
    </>
  );
}
