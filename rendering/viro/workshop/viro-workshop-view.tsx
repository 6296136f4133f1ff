import { ViroNode, type ViroAnchor, type ViroCameraARHitTest } from '@reactvision/react-viro';
import { useState, type ReactElement } from 'react';
import { MathUtils, Vector3 } from 'three';
import { useStore } from 'zustand';

import { convertFromViroRotation } from '@/rendering/viro/euler-angles';
import { ArHost, type ViroRuntime } from '@/rendering/viro/host/ar-host';
import { SceneLighting } from '@/rendering/viro/scene-lighting';
import type { WorkshopViewProps } from '@/services/ar/ar-session';
import { useCameraPoseReports } from '@/services/ar/view-hooks';

import { FloorRing, Reticle, ShadowPlane } from './floor-nodes';
import { PartSlotNode } from './part-slot-node';
import { assignSlots, EMPTY_SLOTS } from './part-slots';
import { useModelUris } from './use-model-uris';

const FLOOR_DETECTION = ['planesHorizontal'];
const GHOST_OPACITY = 0.4;
const GHOST_SLOT_INDICES = [0, 1];

interface ViroWorkshopViewProps extends WorkshopViewProps {
  runtime: ViroRuntime;
}

export function ViroWorkshopView({ runtime, ...props }: ViroWorkshopViewProps): ReactElement {
  const { parts, ghostParts = [], figureScale = 1, frontAzimuthRad = 0 } = props;
  const { content, trackingStore } = runtime;
  const modelUris = useModelUris(content.objects);
  const figureAnchor = useStore(trackingStore, (state) => state.floor.figureAnchor);
  const isCameraTracking = useStore(trackingStore, (state) => state.isCameraTracking);
  useCameraPoseReports(trackingStore, props);

  const [previousSlots, setPreviousSlots] = useState(EMPTY_SLOTS);
  const slots = assignSlots(previousSlots, parts);
  if (slots !== previousSlots) {
    setPreviousSlots(slots);
  }

  const handleHitTest = ({ hitTestResults }: ViroCameraARHitTest): void => {
    const planeHit = hitTestResults.find(({ type }) => type === 'ExistingPlaneUsingExtent');
    const position = planeHit?.transform.position ?? null;
    trackingStore.dispatch({ type: 'floorHitTested', position });
  };

  // Android anchors each direct child of the scene, and reports its movement only to the scene.
  const handleAnchorUpdate = ({ type, anchorId, position, rotation }: ViroAnchor): void => {
    if (type === 'anchor') {
      const front = new Vector3(0, 0, 1).applyQuaternion(convertFromViroRotation(rotation));
      const nodeAnchor = { anchorId, position, yawRadians: Math.atan2(front.x, front.z) };
      trackingStore.dispatch({ type: 'nodeAnchorUpdated', nodeAnchor });
    }
  };

  return (
    <ArHost
      runtime={runtime}
      anchorDetectionTypes={FLOOR_DETECTION}
      onCameraARHitTest={figureAnchor ? undefined : handleHitTest}
      onAnchorFound={handleAnchorUpdate}
      onAnchorUpdated={handleAnchorUpdate}
    >
      <SceneLighting shadowCenter={figureAnchor?.position} figureScale={figureScale} />
      <Reticle trackingStore={trackingStore} />
      {/* Not a child of the plane: Android removes a plane when it merges with another. */}
      {figureAnchor && modelUris && (
        <ViroNode
          position={figureAnchor.position}
          rotation={[0, MathUtils.radToDeg(figureAnchor.yawRadians - frontAzimuthRad), 0]}
          scale={[figureScale, figureScale, figureScale]}
          // Without tracking, Android draws nodes as if they stuck to the screen.
          visible={isCameraTracking}
        >
          <FloorRing />
          <ShadowPlane />
          {slots.map((part, index) => (
            <PartSlotNode key={index} content={content} modelUris={modelUris} part={part} />
          ))}
          <ViroNode opacity={GHOST_OPACITY}>
            {GHOST_SLOT_INDICES.map((index) => (
              <PartSlotNode
                key={index}
                content={content}
                modelUris={modelUris}
                part={ghostParts[index] ?? null}
              />
            ))}
          </ViroNode>
        </ViroNode>
      )}
    </ArHost>
  );
}
