import type { ReactElement } from 'react';

import { useViewStore, useWorkshopStore } from '@/features/workshop/workshop-context';
import { FigureCanvas } from '@/rendering/three/figure-canvas';
import type { ModelLibrary } from '@/services/model-library';

import { useStageFraming } from './use-stage-framing';

interface StageViewProps {
  modelLibrary: ModelLibrary;
}

export function StageView({ modelLibrary }: StageViewProps): ReactElement | null {
  const parts = useWorkshopStore((state) => state.parts);
  const cameraPose = useViewStore((state) => state.cameraPose);
  useStageFraming();

  return (
    cameraPose && (
      <FigureCanvas
        modelLibrary={modelLibrary}
        parts={parts}
        cameraPose={cameraPose}
        plinth="low"
      />
    )
  );
}
