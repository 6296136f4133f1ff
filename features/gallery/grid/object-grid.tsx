import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import collectBurst from '@/assets/lottie/collect_burst.json';
import { LottieAnimation } from '@/components/lottie-animation';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import type { ObjectStatus } from '@/domain/progress';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { ObjectGridCanvas } from '@/rendering/three/object-grid-canvas';
import type { ModelLibrary } from '@/services/model-library';

import { getPreviewCenter, type GridLayout } from './grid-layout';
import { ObjectSlot } from './object-slot';

const BURST_TO_PREVIEW_SIZE_RATIO = 3.4;

interface ObjectGridProps {
  layout: GridLayout;
  /** While it is null, collected objects show their images. */
  modelLibrary: ModelLibrary | null;
  /** The objects whose Collect animation is running. */
  collectingObjects: readonly CollectibleObject[];
  isPaused: boolean;
  onSlotPress: (object: CollectibleObject, status: ObjectStatus) => void;
}

export function ObjectGrid({
  layout,
  modelLibrary,
  collectingObjects,
  isPaused,
  onSlotPress,
}: ObjectGridProps): ReactElement {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const { collectedObjects, foundCount } = useProgressSummary();
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const [isCanvasDrawn, setIsCanvasDrawn] = useState(false);
  const isAnimating = isScreenVisible && !isPaused && !isMotionReduced;

  const previews = useMemo(
    () =>
      collectedObjects.map((object) => ({
        objectId: object.id,
        size: layout.previewSize,
        ...getPreviewCenter(layout, objects.indexOf(object)),
      })),
    [collectedObjects, objects, layout],
  );

  return (
    <View style={{ height: layout.height }}>
      {objects.map((object, index) => (
        <ObjectSlot
          key={object.id}
          object={object}
          status={objectStates[object.id].status}
          index={index}
          layout={layout}
          isCanvasDrawn={isCanvasDrawn && isScreenVisible}
          isAnimating={isAnimating}
          isCollecting={collectingObjects.includes(object)}
          onPress={() => onSlotPress(object, objectStates[object.id].status)}
        />
      ))}
      {isAnimating &&
        collectingObjects.map((object) => (
          <CollectBurst
            key={`burst-${object.id}`}
            layout={layout}
            index={objects.indexOf(object)}
          />
        ))}
      {/* Mounted from the first find on, so that it is ready for the first Collect animation. */}
      {modelLibrary && isScreenVisible && foundCount > 0 && (
        <ObjectGridCanvas
          modelLibrary={modelLibrary}
          previews={previews}
          isTurning={isAnimating && previews.length > 0}
          onDrawnChange={setIsCanvasDrawn}
        />
      )}
    </View>
  );
}

interface CollectBurstProps {
  layout: GridLayout;
  index: number;
}

function CollectBurst({ layout, index }: CollectBurstProps): ReactElement {
  const { centerX, centerY } = getPreviewCenter(layout, index);
  const size = layout.previewSize * BURST_TO_PREVIEW_SIZE_RATIO;
  const frame = { left: centerX - size / 2, top: centerY - size / 2, width: size, height: size };

  return <LottieAnimation source={collectBurst} style={[styles.burst, frame]} />;
}

const styles = StyleSheet.create({
  burst: { position: 'absolute' },
});
