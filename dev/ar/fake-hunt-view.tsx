import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Vector3 } from 'three';
import { shallow } from 'zustand/shallow';

import { BlurredPhoto } from '@/components/sculpture/sculpture-photo';
import { colorTokens } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { findById, getById } from '@/domain/content';
import { projectSphere, type ProjectedSphere } from '@/domain/figure/projection';
import { OVERLAY_SIZE_IN_WIDTHS, RING_RADIUS_IN_WIDTHS } from '@/domain/tracking/marker-geometry';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import type { HuntViewProps } from '@/services/ar/ar-session';
import { useMarkerSchedule, useOverlayCircleReports } from '@/services/ar/view-hooks';

import { getHuntScene, type CameraScene } from './camera-scene';
import { FakeArHost, type FakeDevice } from './fake-ar-host';
import { FakeExhibit } from './fake-exhibit';
import { walkToSculpture } from './walk-to-sculpture';

// Longer than MARKER_RETENTION_MS, as a walk to the next sculpture is.
const NEXT_WALK_MS = 4000;
const OBJECT_SIZE_PERCENT = (100 * OVERLAY_SIZE_IN_WIDTHS) / (2 * RING_RADIUS_IN_WIDTHS);

/** `radius` is half the marker's width on the screen. */
type ProjectedPlaque = ProjectedSphere & { sculptureId: string };

interface FakeHuntViewProps extends HuntViewProps {
  device: FakeDevice;
}

/** Draws what the simulated phone sees: a sculpture, its plaque and the hidden object. */
export function FakeHuntView({ device, ...props }: FakeHuntViewProps): ReactElement {
  const { trackingStore, visitorStore, isAutomatic } = device;
  const { overlayObject, isCovered } = props;
  const { sculptures } = useContent();
  const hintedSculpture = findById(
    sculptures,
    useProgressSummary().nextObject?.sculptureId ?? null,
  );
  const [plaque, setPlaque] = useState<ProjectedPlaque | null>(null);
  const [circle, setCircle] = useState<ProjectedSphere | null>(null);
  useMarkerSchedule(trackingStore, props);
  useOverlayCircleReports(trackingStore, props);
  useOverlayCircleReports(trackingStore, { overlayObject, onOverlayMove: setCircle });

  // The visitor walks to each new hint once the camera is visible again.
  const [destination, setDestination] = useState(hintedSculpture);
  if (!isCovered && destination !== hintedSculpture) {
    setDestination(hintedSculpture);
  }
  useEffect(() => {
    if (isAutomatic && destination) {
      const isFirstWalk = visitorStore.getState().aimedSculptureId === null;
      return walkToSculpture(visitorStore, destination, isFirstWalk ? 0 : NEXT_WALK_MS);
    }
  }, [visitorStore, isAutomatic, destination]);

  const showFrame = (scene: CameraScene): void => {
    const nextPlaque = projectPlaque(scene);
    if (!shallow(plaque, nextPlaque)) {
      setPlaque(nextPlaque);
    }
  };

  const sculpture = plaque ? getById(sculptures, plaque.sculptureId) : hintedSculpture;

  return (
    <FakeArHost
      device={device}
      testID="fake-hunt-view"
      getScene={(visitor, now) => getHuntScene(sculptures, visitor, now)}
      onFrame={showFrame}
    >
      <BlurredPhoto source={(sculpture ?? sculptures[0]).photo} />
      {sculpture && plaque && <FakeExhibit sculpture={sculpture} marker={plaque} />}
      {overlayObject && circle && (
        <View
          style={[
            styles.disc,
            {
              left: circle.x - circle.radius,
              top: circle.y - circle.radius,
              width: 2 * circle.radius,
            },
          ]}
        >
          <Image source={overlayObject.image} style={styles.object} />
        </View>
      )}
    </FakeArHost>
  );
}

function projectPlaque({ plaques: [plaque], viewport }: CameraScene): ProjectedPlaque | null {
  const circle =
    plaque &&
    projectSphere(viewport, { center: new Vector3(...plaque.position), radius: plaque.widthM / 2 });
  return circle ? { ...circle, sculptureId: plaque.sculptureId } : null;
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.cameraPanel,
  },
  object: { width: `${OBJECT_SIZE_PERCENT}%`, aspectRatio: 1 },
});
