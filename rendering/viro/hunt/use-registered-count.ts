import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getRecognizedMarker } from '@/domain/tracking/tracking-state';
import type { TrackingStore } from '@/rendering/viro/session/tracking-store';

export const REGISTRATION_INTERVAL_MS = 100;

/**
 * Counts up to `markerCount` once the camera tracks. Each mounted marker reconfigures the native
 * session: many at once freeze iOS, and each one interrupts tracking on Android. So the count also
 * pauses while a marker is recognised.
 */
export function useRegisteredCount(trackingStore: TrackingStore, markerCount: number): number {
  const [registeredCount, setRegisteredCount] = useState(0);
  const isRegistering = useStore(
    trackingStore,
    (state) =>
      registeredCount < markerCount &&
      (registeredCount > 0 || state.isCameraTracking) &&
      getRecognizedMarker(state) === null,
  );

  useEffect(() => {
    trackingStore.dispatch({ type: 'registrationChanged', isRegistering });
  }, [trackingStore, isRegistering]);

  useEffect(() => {
    if (!isRegistering) {
      return;
    }
    const registerNextMarker = (): void => setRegisteredCount(registeredCount + 1);
    const timeoutId = setTimeout(registerNextMarker, REGISTRATION_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isRegistering, registeredCount]);

  return registeredCount;
}
