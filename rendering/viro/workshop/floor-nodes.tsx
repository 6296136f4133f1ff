import { ViroNode, ViroPolyline, ViroQuad } from '@reactvision/react-viro';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FLOOR_RING_POINTS } from '@/domain/tracking/figure-anchor';
import { getFloorPoint } from '@/domain/tracking/floor-state';
import { FLOOR_RING_MATERIAL_NAME } from '@/rendering/viro/materials';
import type { TrackingStore } from '@/services/ar/tracking-store';

const RING_THICKNESS_M = 0.006;
const SHADOW_PLANE_SIZE_M = 4;

export const FloorRing = memo(function FloorRing(): ReactElement {
  return (
    <ViroPolyline
      points={FLOOR_RING_POINTS}
      thickness={RING_THICKNESS_M}
      materials={[FLOOR_RING_MATERIAL_NAME]}
    />
  );
});

interface ReticleProps {
  trackingStore: TrackingStore;
}

/** A ring that follows the floor hit every frame. The outer node is permanent, for iOS. */
export const Reticle = memo(function Reticle({ trackingStore }: ReticleProps): ReactElement {
  const position = useStore(trackingStore, ({ isCameraTracking, floor, now }) =>
    isCameraTracking ? getFloorPoint(floor, now) : null,
  );

  return (
    <ViroNode>
      {position && (
        <ViroNode position={position}>
          <FloorRing />
        </ViroNode>
      )}
    </ViroNode>
  );
});

/** Invisible except for the shadows that fall on it. Lies just below the ring. */
export const ShadowPlane = memo(function ShadowPlane(): ReactElement {
  return (
    <ViroQuad
      arShadowReceiver
      position={[0, -RING_THICKNESS_M, 0]}
      rotation={[-90, 0, 0]}
      width={SHADOW_PLANE_SIZE_M}
      height={SHADOW_PLANE_SIZE_M}
    />
  );
});
