import { ViroNode, type ViroCameraARHitTest } from '@reactvision/react-viro';
import { useState, type ReactElement } from 'react';
import { MathUtils } from 'three';
import { useStore } from 'zustand';

import { ArHost, type ViroRuntime } from '@/rendering/viro/host/ar-host';
import { SceneLighting } from '@/rendering/viro/scene-lighting';
import { useCameraPoseReports } from '@/rendering/viro/session/use-frame-reports';
import type { WorkshopViewProps } from '@/services/ar-session';

import { FloorRing, ShadowPlane } from './floor-nodes';
import { PartSlotNode } from './part-slot-node';
import { assignSlots, EMPTY_SLOTS } from './part-slots';
import { useModelUris } from './use-model-uris';

const FLOOR_DETECTION = ['planesHorizontal'];

interface ViroWorkshopViewProps extends WorkshopViewProps {
  runtime: ViroRuntime;
}

export function ViroWorkshopView({
  runtime,
  parts,
  onCameraPoseChange,
}: ViroWorkshopViewProps): ReactElement {
  const { content, trackingStore } = runtime;
  const modelUris = useModelUris(content.objects);
  const figureAnchor = useStore(trackingStore, (state) => state.figureAnchor);
  useCameraPoseReports(trackingStore, onCameraPoseChange);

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

  return (
    <ArHost
      runtime={runtime}
      anchorDetectionTypes={FLOOR_DETECTION}
      onCameraARHitTest={figureAnchor ? undefined : handleHitTest}
    >
      <SceneLighting shadowCenter={figureAnchor?.position} />
      <FloorRing trackingStore={trackingStore} />
      {/* Not a child of the plane: Android removes a plane when it merges with another. */}
      {figureAnchor && modelUris && (
        <ViroNode
          position={figureAnchor.position}
          rotation={[0, MathUtils.radToDeg(figureAnchor.yawRadians), 0]}
        >
          <ShadowPlane />
          {slots.map((part, index) => (
            <PartSlotNode key={index} content={content} modelUris={modelUris} part={part} />
          ))}
        </ViroNode>
      )}
    </ArHost>
  );
}
