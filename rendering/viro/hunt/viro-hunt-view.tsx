import { useEffect, type ReactElement } from 'react';

import { getById } from '@/domain/content';
import { ArHost, type ViroRuntime } from '@/rendering/viro/host/ar-host';
import { SceneLighting } from '@/rendering/viro/scene-lighting';
import { useMarkerSchedule, useOverlayCircleReports } from '@/services/ar/view-hooks';
import type { HuntViewProps } from '@/services/ar/ar-session';

import { HiddenObjectNode, registerTurnAnimation } from './hidden-object-node';
import { MarkerNode } from './marker-node';
import { createMarkerTargets } from './marker-targets';

const NO_PLANE_DETECTION: string[] = [];

// Targets and animations outlive a navigator. They wait for the first Hunt to keep start-up short.
const preparedRuntimes = new WeakSet<ViroRuntime>();

interface ViroHuntViewProps extends HuntViewProps {
  runtime: ViroRuntime;
}

export function ViroHuntView(props: ViroHuntViewProps): ReactElement {
  const { runtime } = props;
  useOverlayCircleReports(runtime.trackingStore, props);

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
  ...props
}: ViroHuntViewProps): ReactElement[] {
  const { overlayObject } = props;

  return useMarkerSchedule(trackingStore, props).map((sculptureId) => (
    <MarkerNode
      key={sculptureId}
      sculpture={getById(content.sculptures, sculptureId)}
      trackingStore={trackingStore}
    >
      {overlayObject?.sculptureId === sculptureId && (
        <HiddenObjectNode object={overlayObject} trackingStore={trackingStore} />
      )}
    </MarkerNode>
  ));
}
