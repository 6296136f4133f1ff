import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  BlurredSculptureBackdrop,
  SculptureBackdrop,
} from '@/components/sculpture/sculpture-backdrop';
import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { useOverlayCircleReports } from '@/rendering/viro/session/use-frame-reports';
import type { HuntViewProps } from '@/services/ar-session';

import { FakeArHost, type FakeDevice } from './fake-ar-host';

const FIRST_AIM_DELAY_MS = 1500;
// Longer than MARKER_RETENTION_MS, as a walk to the next sculpture is.
const NEXT_AIM_DELAY_MS = 4000;
const OBJECT_TO_RING_RATIO = 0.78;

interface FakeHuntViewProps extends HuntViewProps {
  device: FakeDevice;
}

/** Shows the photo of the sculpture that the fake camera aims at, and the object's picture. */
export function FakeHuntView({
  device,
  hintedSculptureId,
  overlayObject,
  onOverlayMove,
}: FakeHuntViewProps): ReactElement {
  const { trackingStore, fakeCamera, isAutomatic } = device;
  const { sculptures } = useContent();
  const { aimedSculptureId, isTrackingLost } = useStore(fakeCamera);
  const [circle, setCircle] = useState<ProjectedSphere | null>(null);
  useOverlayCircleReports(trackingStore, overlayObject?.sculptureId, onOverlayMove);
  useOverlayCircleReports(trackingStore, overlayObject?.sculptureId, setCircle);

  useEffect(() => {
    if (!isAutomatic) {
      return;
    }
    const isFirstAim = fakeCamera.getState().aimedSculptureId === null;
    fakeCamera.setState({ aimedSculptureId: null });
    const timeoutId = setTimeout(
      () =>
        fakeCamera.setState((state) => ({
          aimedSculptureId: state.aimedSculptureId ?? hintedSculptureId,
        })),
      isFirstAim ? FIRST_AIM_DELAY_MS : NEXT_AIM_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [fakeCamera, isAutomatic, hintedSculptureId]);

  const sculpture = findById(sculptures, aimedSculptureId ?? hintedSculptureId) ?? sculptures[0];
  const objectRadius = (circle?.radius ?? 0) * OBJECT_TO_RING_RATIO;

  return (
    <FakeArHost device={device} view="hunt">
      {aimedSculptureId === null || isTrackingLost ? (
        <BlurredSculptureBackdrop sculpture={sculpture} />
      ) : (
        <SculptureBackdrop isBelowHeader sculpture={sculpture} />
      )}
      {overlayObject && circle && (
        <Image
          source={overlayObject.image}
          style={[
            styles.object,
            {
              left: circle.x - objectRadius,
              top: circle.y - objectRadius,
              width: 2 * objectRadius,
            },
          ]}
        />
      )}
    </FakeArHost>
  );
}

const styles = StyleSheet.create({
  object: { position: 'absolute', aspectRatio: 1 },
});
