import { Viro3DObject, ViroAnimations, ViroNode } from '@reactvision/react-viro';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CollectibleObject } from '@/domain/content';
import {
  OVERLAY_OFFSET_IN_WIDTHS,
  OVERLAY_SIZE_IN_WIDTHS,
} from '@/domain/tracking/marker-geometry';
import { getObjectMaterialName } from '@/rendering/viro/materials';

const TURN_ANIMATION_NAME = 'quarter_turn';

export function registerTurnAnimation(): void {
  ViroAnimations.registerAnimations({
    [TURN_ANIMATION_NAME]: { properties: { rotateY: '+=90' }, duration: 3000, easing: 'Linear' },
  });
}

interface HiddenObjectNodeProps {
  object: CollectibleObject;
  markerWidthM: number;
  onPress: () => void;
}

/** A child of a marker, whose +Y axis is the image's normal and whose −Z axis is its top edge. */
export function HiddenObjectNode({
  object,
  markerWidthM,
  onPress,
}: HiddenObjectNodeProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scale = (markerWidthM * OVERLAY_SIZE_IN_WIDTHS) / object.sizeM;

  return (
    <ViroNode position={[0, markerWidthM * OVERLAY_OFFSET_IN_WIDTHS, 0]} rotation={[-90, 0, 0]}>
      <Viro3DObject
        type="GLB"
        source={object.model}
        scale={[scale, scale, scale]}
        shaderOverrides={[getObjectMaterialName(object)]}
        animation={{ name: TURN_ANIMATION_NAME, loop: true, run: !isMotionReduced }}
        onClick={onPress}
      />
    </ViroNode>
  );
}
