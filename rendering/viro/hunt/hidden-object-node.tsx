import { ViroAnimations, ViroNode, ViroSphere } from '@reactvision/react-viro';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { CollectibleObject } from '@/domain/content';
import {
  getUprightRotation,
  OVERLAY_OFFSET_IN_WIDTHS,
  OVERLAY_SIZE_IN_WIDTHS,
  RING_RADIUS_IN_WIDTHS,
  type MarkerAnchor,
} from '@/domain/tracking/marker-geometry';
import type { TrackingState } from '@/domain/tracking/tracking-state';
import { convertToViroRotation } from '@/rendering/viro/euler-angles';
import { GlbModel } from '@/rendering/viro/host/glb-model';
import { getObjectMaterialName, OBJECT_BACKDROP_MATERIAL_NAME } from '@/rendering/viro/materials';
import type { TrackingStore } from '@/services/ar/tracking-store';

const TURN_ANIMATION_NAME = 'quarter_turn';
const BACKDROP_OPACITY = 0.8;

export function registerTurnAnimation(): void {
  ViroAnimations.registerAnimations({
    [TURN_ANIMATION_NAME]: { properties: { rotateY: '+=90' }, duration: 3000, easing: 'Linear' },
  });
}

interface HiddenObjectNodeProps {
  object: CollectibleObject;
  trackingStore: TrackingStore;
}

/** A child of the marker of `object`. Empty without tracking, when it would stick to the screen. */
export function HiddenObjectNode({
  object,
  trackingStore,
}: HiddenObjectNodeProps): ReactElement | null {
  const findAnchor = (state: TrackingState): MarkerAnchor | undefined =>
    state.anchors.find(({ sculptureId }) => sculptureId === object.sculptureId);
  const isLocated = useStore(
    trackingStore,
    (state) => state.isCameraTracking && findAnchor(state) !== undefined,
  );
  const anchor = findAnchor(trackingStore.getState());

  return isLocated && anchor ? <UprightObject object={object} anchor={anchor} /> : null;
}

interface UprightObjectProps {
  object: CollectibleObject;
  anchor: MarkerAnchor;
}

function UprightObject({ object, anchor }: UprightObjectProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // Fixed at mount: a plaque does not move, and later poses differ only by noise.
  const [rotation] = useState(() => convertToViroRotation(getUprightRotation(anchor)));
  const scale = (anchor.widthM * OVERLAY_SIZE_IN_WIDTHS) / object.sizeM;

  return (
    <ViroNode position={[0, anchor.widthM * OVERLAY_OFFSET_IN_WIDTHS, 0]} rotation={rotation}>
      {/* Only its far half is drawn: a dark disc between the object and the marker's pattern. */}
      <ViroSphere
        radius={anchor.widthM * RING_RADIUS_IN_WIDTHS}
        opacity={BACKDROP_OPACITY}
        materials={[OBJECT_BACKDROP_MATERIAL_NAME]}
      />
      <GlbModel
        source={object.model}
        scale={[scale, scale, scale]}
        shaderOverrides={[getObjectMaterialName(object)]}
        animation={{ name: TURN_ANIMATION_NAME, loop: true, run: !isMotionReduced }}
      />
    </ViroNode>
  );
}
