import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { Sculpture } from '@/domain/content';
import { getScanResult, type ScanResult } from '@/domain/tracking/scan-result';
import { STABLE_TRACKING_MS, type RecognizedMarker } from '@/domain/tracking/tracking-state';
import { useArState } from '@/hooks/use-ar-state';

export interface Scanner {
  /** The result for the typed plaque code, else for the marker in view. */
  currentResult: ScanResult | null;
  /** A sculpture with nothing to find. It outlasts its marker: people lower the phone to read. */
  cardResult: ScanResult | null;
  typedSculpture: Sculpture | null;
  hasTrackingWarning: boolean;
  recognizePlaqueCode: (sculptureId: string) => void;
  /** `cardResult` returns only after the marker has been lost and found again. */
  dismissResult: () => void;
}

function hasNothingToFind(result: ScanResult | null): boolean {
  return result?.type === 'noObject' || result?.type === 'alreadyFound';
}

/** Combines the two ways to recognise a sculpture: its marker and its plaque code. */
export function useScanner(): Scanner {
  const { arSession, content } = useDependencies();
  const objectStates = useProgressStore((state) => state.objectStates);
  const { trackingWarning } = useArState();
  const [latestMarker, setLatestMarker] = useState<RecognizedMarker | null>(null);
  const [isMarkerLost, setIsMarkerLost] = useState(false);
  const [stableMarker, setStableMarker] = useState<RecognizedMarker | null>(null);
  const [typedMarker, setTypedMarker] = useState<RecognizedMarker | null>(null);

  useEffect(
    () =>
      arSession.onMarkerTracked((sculptureId, stableMs) => {
        setLatestMarker({ sculptureId, stableMs });
        setIsMarkerLost(false);
        if (stableMs >= STABLE_TRACKING_MS) {
          setStableMarker({ sculptureId, stableMs });
        }
      }),
    [arSession],
  );
  useEffect(() => arSession.onTrackingLost(() => setIsMarkerLost(true)), [arSession]);

  const getResult = (marker: RecognizedMarker | null): ScanResult | null =>
    marker && getScanResult(marker, content, objectStates);

  const typedResult = getResult(typedMarker);
  const latestResult = getResult(latestMarker);
  const stableResult = typedResult ?? getResult(stableMarker);
  // A visitor who turns away from a sculpture with nothing to find is walking to the next one.
  const isLossExpected = trackingWarning === 'markerLost' && hasNothingToFind(latestResult);

  return {
    currentResult: typedResult ?? (isMarkerLost ? null : latestResult),
    cardResult: hasNothingToFind(stableResult) ? stableResult : null,
    typedSculpture: typedResult?.sculpture ?? null,
    hasTrackingWarning: trackingWarning !== null && !isLossExpected && !typedResult,
    recognizePlaqueCode: (sculptureId) =>
      setTypedMarker({ sculptureId, stableMs: STABLE_TRACKING_MS }),
    dismissResult: () => {
      setTypedMarker(null);
      setStableMarker(null);
    },
  };
}
