import { ViroARImageMarker, type ViroAnchor } from '@reactvision/react-viro';
import { memo, type ReactElement, type ReactNode } from 'react';

import type { Sculpture } from '@/domain/content';
import { convertFromViroRotation } from '@/rendering/viro/euler-angles';
import type { TrackingStore } from '@/services/ar/tracking-store';

import { getTargetName } from './marker-targets';

interface MarkerNodeProps {
  sculpture: Sculpture;
  trackingStore: TrackingStore;
  children: ReactNode;
}

/** Registers the marker of `sculpture` while mounted, and translates its anchor events. */
export const MarkerNode = memo(function MarkerNode({
  sculpture,
  trackingStore: { dispatch },
  children,
}: MarkerNodeProps): ReactElement {
  const updateAnchor = ({ position, rotation, trackingMethod }: ViroAnchor): void =>
    dispatch({
      type: 'anchorUpdated',
      anchor: {
        sculptureId: sculpture.id,
        widthM: sculpture.markerWidthM,
        position,
        rotation: convertFromViroRotation(rotation).toArray(),
        isTracked: trackingMethod === undefined ? null : trackingMethod === 'tracking',
      },
    });

  return (
    <ViroARImageMarker
      target={getTargetName(sculpture)}
      onAnchorFound={updateAnchor}
      onAnchorUpdated={updateAnchor}
      onAnchorRemoved={() => dispatch({ type: 'anchorRemoved', sculptureId: sculpture.id })}
    >
      {children}
    </ViroARImageMarker>
  );
});
