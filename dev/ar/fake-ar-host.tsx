import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colorTokens } from '@/constants/colors';
import type { TrackingStore } from '@/rendering/viro/session/tracking-store';

import { connectFakeCamera, type FakeCamera } from './fake-camera';

export interface FakeDevice {
  trackingStore: TrackingStore;
  fakeCamera: FakeCamera;
  canStart: boolean;
  isAutomatic: boolean;
}

interface FakeArHostProps {
  device: FakeDevice;
  view: 'hunt' | 'workshop';
  /** The simulated camera image. */
  children: ReactNode;
}

/** Runs one session while it is mounted. */
export function FakeArHost({ device, view, children }: FakeArHostProps): ReactElement {
  const { trackingStore, fakeCamera, canStart } = device;
  const isLightLow = useStore(fakeCamera, (state) => state.isLightLow);

  useEffect(() => {
    trackingStore.dispatch({ type: 'sessionStarted' });
    const disconnect = canStart ? connectFakeCamera(fakeCamera, trackingStore, view) : null;
    return () => {
      disconnect?.();
      trackingStore.dispatch({ type: 'sessionStopped' });
      fakeCamera.setState(fakeCamera.getInitialState());
    };
  }, [trackingStore, fakeCamera, canStart, view]);

  return (
    <View
      aria-hidden
      testID={`fake-${view}-view`}
      onLayout={({ nativeEvent: { layout } }) =>
        fakeCamera.setState({ viewSize: { width: layout.width, height: layout.height } })
      }
      style={[StyleSheet.absoluteFill, styles.host]}
    >
      {canStart && children}
      {isLightLow && <View style={[StyleSheet.absoluteFill, styles.darkness]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden', pointerEvents: 'none' },
  darkness: { backgroundColor: colorTokens.cameraPanel },
});
