import { useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/context/dependencies-context';
import { useWorkshop } from '@/features/workshop/workshop-context';
import { useArState } from '@/hooks/use-ar-state';

export function ArView(): ReactElement {
  const { WorkshopView } = useDependencies().arViews;
  const { editor, displayStore } = useWorkshop();
  const parts = useStore(displayStore, (state) => state.parts);
  const isFloorConfirmed = useArState().floorStatus === 'confirmed';

  // A pose is relative to the confirmed floor point, and meaningless without it.
  useLayoutEffect(
    () => (isFloorConfirmed ? () => editor.setArCameraPose(null) : undefined),
    [isFloorConfirmed, editor],
  );

  return <WorkshopView parts={parts} onCameraPoseChange={editor.setArCameraPose} />;
}
