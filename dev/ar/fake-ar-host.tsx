import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { colorTokens } from '@/constants/colors';
import type { TrackingStore } from '@/services/ar/tracking-store';

import type { CameraScene, VisitorState } from './camera-scene';
import { FRAME_INTERVAL_MS, startSimulatedSession, type PhoneProfile } from './simulated-phone';

export interface FakeDevice {
  trackingStore: TrackingStore;
  visitorStore: StoreApi<VisitorState>;
  profile: PhoneProfile;
  canStart: boolean;
  isAutomatic: boolean;
}

interface FakeArHostProps {
  device: FakeDevice;
  testID: string;
  getScene: (visitor: VisitorState, now: number) => CameraScene;
  /** Called for each frame that the phone shows, so not while its picture is frozen. */
  onFrame: (scene: CameraScene) => void;
  /** The simulated camera image. */
  children: ReactNode;
}

/** Runs one session of the simulated phone while it is mounted. */
export function FakeArHost({ device, testID, children, ...props }: FakeArHostProps): ReactElement {
  const { trackingStore, visitorStore, profile, canStart } = device;
  const isLightLow = useStore(visitorStore, (state) => state.isLightLow);
  const getScene = useEffectEvent(props.getScene);
  const showFrame = useEffectEvent(props.onFrame);

  useEffect(() => {
    const session = startSimulatedSession(profile, trackingStore.dispatch, performance.now());
    const unsubscribeFromSchedule = trackingStore.subscribe(({ schedule }, previousState) =>
      schedule.addedIds
        .slice(previousState.schedule.addedIds.length)
        .forEach((sculptureId) => session.addMarker(sculptureId, performance.now())),
    );

    const processFrame = (): void => {
      const scene = getScene(visitorStore.getState(), performance.now());
      if (canStart && session.processFrame(scene, performance.now())) {
        showFrame(scene);
      }
    };
    const intervalId = setInterval(processFrame, FRAME_INTERVAL_MS);
    const unsubscribeFromVisitor = visitorStore.subscribe(processFrame);

    return () => {
      clearInterval(intervalId);
      unsubscribeFromVisitor();
      unsubscribeFromSchedule();
      trackingStore.dispatch({ type: 'sessionStopped' });
      visitorStore.setState(visitorStore.getInitialState());
    };
  }, [trackingStore, visitorStore, profile, canStart]);

  return (
    <View
      aria-hidden
      testID={testID}
      onLayout={({ nativeEvent: { layout } }) =>
        visitorStore.setState({ viewSize: { width: layout.width, height: layout.height } })
      }
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      {children}
      {isLightLow && <View style={[StyleSheet.absoluteFill, styles.lowLight]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'none' },
  lowLight: { backgroundColor: colorTokens.cameraPanel },
});
