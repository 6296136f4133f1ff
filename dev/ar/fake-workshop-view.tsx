import { memo, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { CameraPose } from '@/domain/camera-pose';
import { useArState } from '@/hooks/use-ar-state';
import { useModelLibrary } from '@/hooks/use-model-library';
import { FigureCanvas } from '@/rendering/three/figure-canvas';
import { useCameraPoseReports } from '@/rendering/viro/session/use-frame-reports';
import type { WorkshopViewProps } from '@/services/ar-session';

import { FakeArHost, type FakeDevice } from './fake-ar-host';
import { FakeRoom } from './fake-room';

const FLOOR_DETECTION_DELAY_MS = 1000;

const MemoizedFakeRoom = memo(FakeRoom);

interface FakeWorkshopViewProps extends WorkshopViewProps {
  device: FakeDevice;
}

/** Draws the figure with three over a drawn room. */
export function FakeWorkshopView({
  device,
  parts,
  onCameraPoseChange,
}: FakeWorkshopViewProps): ReactElement {
  const { trackingStore, fakeCamera, isAutomatic } = device;
  const viewport = useStore(trackingStore, (state) => state.viewport);
  const { floorStatus } = useArState();
  const models = useModelLibrary();
  const [cameraPose, setCameraPose] = useState<CameraPose | null>(null);
  useCameraPoseReports(trackingStore, onCameraPoseChange);
  useCameraPoseReports(trackingStore, setCameraPose);

  useEffect(() => {
    if (!isAutomatic) {
      return;
    }
    const detectFloor = (): void => fakeCamera.setState({ isFloorVisible: true });
    const timeoutId = setTimeout(detectFloor, FLOOR_DETECTION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [fakeCamera, isAutomatic]);

  return (
    <FakeArHost device={device} view="workshop">
      {viewport && (
        <MemoizedFakeRoom viewport={viewport} hasReticle={floorStatus !== 'searching'} />
      )}
      {floorStatus === 'confirmed' && cameraPose && models.status === 'ready' && (
        <FigureCanvas
          modelLibrary={models.modelLibrary}
          parts={parts}
          cameraPose={cameraPose}
          plinth="none"
        />
      )}
    </FakeArHost>
  );
}
