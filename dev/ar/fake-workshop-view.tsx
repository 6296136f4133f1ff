import { memo, useEffect, useState, type ReactElement } from 'react';

import type { CameraPose } from '@/domain/camera-pose';
import type { Viewport } from '@/domain/figure/projection';
import { useArState } from '@/hooks/use-ar-state';
import { useModelLibrary } from '@/hooks/use-model-library';
import { FigureCanvas } from '@/rendering/three/figure-canvas';
import type { WorkshopViewProps } from '@/services/ar/ar-session';
import { useCameraPoseReports } from '@/services/ar/view-hooks';

import { getWorkshopScene, type CameraScene } from './camera-scene';
import { FakeArHost, type FakeDevice } from './fake-ar-host';
import { FakeRoom } from './fake-room';

const FLOOR_DETECTION_DELAY_MS = 2000;

const MemoizedFakeRoom = memo(FakeRoom);

interface FakeWorkshopViewProps extends WorkshopViewProps {
  device: FakeDevice;
}

/** Draws the figure with three over a drawn room. */
export function FakeWorkshopView({ device, ...props }: FakeWorkshopViewProps): ReactElement {
  const { trackingStore, visitorStore, isAutomatic } = device;
  const { parts, ghostParts, figureScale = 1 } = props;
  const { floorStatus, isCameraTracking } = useArState();
  const models = useModelLibrary();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [cameraPose, setCameraPose] = useState<CameraPose | null>(null);
  useCameraPoseReports(trackingStore, props);
  useCameraPoseReports(trackingStore, { ...props, onCameraPoseChange: setCameraPose });

  useEffect(() => {
    if (!isAutomatic) {
      return;
    }
    const detectFloor = (): void => visitorStore.setState({ isFloorVisible: true });
    const timeoutId = setTimeout(detectFloor, FLOOR_DETECTION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [visitorStore, isAutomatic]);

  const showFrame = (scene: CameraScene): void => {
    if (JSON.stringify(scene.viewport) !== JSON.stringify(viewport)) {
      setViewport(scene.viewport);
    }
  };

  return (
    <FakeArHost
      device={device}
      testID="fake-workshop-view"
      getScene={(visitor) =>
        getWorkshopScene(visitor, floorStatus === 'confirmed' && figureScale !== 1)
      }
      onFrame={showFrame}
    >
      {viewport && (
        <MemoizedFakeRoom
          viewport={viewport}
          hasReticle={isCameraTracking && floorStatus !== 'searching'}
        />
      )}
      {cameraPose && models.status === 'ready' && (
        <FigureCanvas
          modelLibrary={models.modelLibrary}
          parts={parts}
          ghostParts={ghostParts}
          cameraPose={cameraPose}
          plinth="none"
        />
      )}
    </FakeArHost>
  );
}
