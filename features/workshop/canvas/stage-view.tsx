import { useMemo, type ReactElement } from 'react';

import { findById } from '@/domain/content';
import { getStagePose } from '@/domain/figure/stage-camera';
import { getGhostParts } from '@/features/workshop/editor/editor-state';
import { useWorkshop } from '@/features/workshop/workshop-context';
import type { StageFrame } from '@/rendering/three/scene/stage-frame';
import { StageCanvas } from '@/rendering/three/stage-canvas';
import type { ModelLibrary } from '@/services/model-library';

import type { DisplayState } from './display-store';

interface StageViewProps {
  modelLibrary: ModelLibrary;
}

export function StageView({ modelLibrary }: StageViewProps): ReactElement {
  const { displayStore } = useWorkshop();
  const frameSource = useMemo(
    () => ({
      getFrame: () => getStageFrame(displayStore.getState()),
      subscribe: displayStore.subscribe,
    }),
    [displayStore],
  );

  return <StageCanvas modelLibrary={modelLibrary} frameSource={frameSource} />;
}

function getStageFrame(state: DisplayState): StageFrame {
  const { parts, selectedPartId, isSymmetryEnabled } = state;
  const selectedPart = findById(parts, selectedPartId);
  return {
    parts,
    selectedPart,
    twinPart: isSymmetryEnabled ? findById(parts, selectedPart?.twinPartId ?? null) : undefined,
    ghostParts: getGhostParts(state) ?? [],
    cameraPose: getStagePose(state.stageCamera, state.layout.height),
    frontAzimuthRad: state.frontAzimuthRad,
  };
}
