import { ViroNode, ViroPolyline, ViroQuad } from '@reactvision/react-viro';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FLOOR_RING_POINTS } from '@/domain/tracking/figure-anchor';
import { getFloorPoint } from '@/domain/tracking/tracking-state';
import { FLOOR_RING_MATERIAL_NAME } from '@/rendering/viro/materials';
import type { TrackingStore } from '@/rendering/viro/session/tracking-store';

const RING_THICKNESS_M = 0.006;
const SHADOW_PLANE_SIZE_M = 4;

interface FloorRingProps {
  trackingStore: TrackingStore;
}

/** The reticle, which follows the floor hit every frame and then stays around the figure's base. */
export const FloorRing = memo(function FloorRing({ trackingStore }: FloorRingProps): ReactElement {
  const position = useStore(
    trackingStore,
    (state) => state.figureAnchor?.position ?? getFloorPoint(state),
  );

  return (
    <ViroNode>
      {position && (
        <ViroNode position={position}>
          <ViroPolyline
            points={FLOOR_RING_POINTS}
            thickness={RING_THICKNESS_M}
            materials={[FLOOR_RING_MATERIAL_NAME]}
          />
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
