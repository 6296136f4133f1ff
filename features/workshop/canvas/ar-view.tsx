import { useCallback, useLayoutEffect, type ReactElement } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import type { CameraPose } from '@/domain/camera-pose';
import { useEditorStores, useWorkshopStore } from '@/features/workshop/workshop-context';
import { useArState } from '@/hooks/use-ar-state';

export function ArView(): ReactElement {
  const { WorkshopView } = useDependencies().arViews;
  const { viewStore } = useEditorStores();
  const parts = useWorkshopStore((state) => state.parts);
  const isFloorConfirmed = useArState().floorStatus === 'confirmed';

  const setCameraPose = useCallback(
    (cameraPose: CameraPose | null) => viewStore.setState({ cameraPose }),
    [viewStore],
  );

  // A pose is relative to the confirmed floor point, and meaningless without it.
  useLayoutEffect(
    () => (isFloorConfirmed ? () => setCameraPose(null) : undefined),
    [isFloorConfirmed, setCameraPose],
  );

  return <WorkshopView parts={parts} onCameraPoseChange={setCameraPose} />;
}
