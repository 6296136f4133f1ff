import { useEffect, useState, type ReactElement } from 'react';

import { ArHost, type ViroRuntime } from '@/rendering/viro/host/ar-host';
import { SceneLighting } from '@/rendering/viro/scene-lighting';
import { useOverlayCircleReports } from '@/rendering/viro/session/use-frame-reports';
import type { HuntViewProps } from '@/services/ar-session';

import { HiddenObjectNode, registerTurnAnimation } from './hidden-object-node';
import { MarkerNode } from './marker-node';
import { createMarkerTargets, getRegistrationOrder } from './marker-targets';
import { useRegisteredCount } from './use-registered-count';

const NO_PLANE_DETECTION: string[] = [];

// Targets and animations outlive a navigator. They wait for the first Hunt to keep start-up short.
const preparedRuntimes = new WeakSet<ViroRuntime>();

interface ViroHuntViewProps extends HuntViewProps {
  runtime: ViroRuntime;
}

export function ViroHuntView(props: ViroHuntViewProps): ReactElement {
  const { runtime, overlayObject, onOverlayMove } = props;
  useOverlayCircleReports(runtime.trackingStore, overlayObject?.sculptureId, onOverlayMove);

  useEffect(() => {
    if (!preparedRuntimes.has(runtime)) {
      preparedRuntimes.add(runtime);
      createMarkerTargets(runtime.content.sculptures);
      registerTurnAnimation();
    }
  }, [runtime]);

  return (
    <ArHost runtime={runtime} anchorDetectionTypes={NO_PLANE_DETECTION}>
      <SceneLighting />
      {/* Last, because iOS can only append a child. */}
      <MarkerList {...props} />
    </ArHost>
  );
}

function MarkerList({
  runtime: { content, trackingStore },
  hintedSculptureId,
  overlayObject,
  onOverlayPress,
}: ViroHuntViewProps): ReactElement[] {
  // Fixed at mount: Viro cannot reorder markers.
  const [sculptures] = useState(() => getRegistrationOrder(content.sculptures, hintedSculptureId));
  const registeredCount = useRegisteredCount(trackingStore, sculptures.length);

  return sculptures.slice(0, registeredCount).map((sculpture) => (
    <MarkerNode key={sculpture.id} sculpture={sculpture} trackingStore={trackingStore}>
      {overlayObject?.sculptureId === sculpture.id && (
        <HiddenObjectNode
          object={overlayObject}
          markerWidthM={sculpture.markerWidthM}
          onPress={onOverlayPress}
        />
      )}
    </MarkerNode>
  ));
}
