import { useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/context/dependencies-context';
import { getGhostParts } from '@/features/workshop/editor/editor-state';
import { useEditorState, useWorkshop } from '@/features/workshop/workshop-context';

export function ArView(): ReactElement {
  const { WorkshopView } = useDependencies().arViews;
  const { editor, displayStore } = useWorkshop();
  const parts = useStore(displayStore, (state) => state.parts);
  const ghostParts = useEditorState(getGhostParts);
  const frontAzimuthRad = useEditorState((state) => state.frontAzimuthRad);

  useLayoutEffect(() => () => editor.setArCameraPose(null), [editor]);

  return (
    <WorkshopView
      parts={parts}
      ghostParts={ghostParts}
      frontAzimuthRad={frontAzimuthRad}
      onCameraPoseChange={editor.setArCameraPose}
    />
  );
}
