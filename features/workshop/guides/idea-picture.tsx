import { Image } from 'expo-image';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '@/context/dependencies-context';
import { getById } from '@/domain/content';
import { buildGuideFigure } from '@/domain/figure/guides/guide-steps';
import type { GuideId } from '@/domain/figure/guides/guides';
import { useEditor } from '@/features/workshop/workshop-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { createCollage, createLooseCollage } from './collage';

interface IdeaPictureProps {
  /** Null shows a few loose objects. */
  guideId: GuideId | null;
  width: number;
  height: number;
}

/** Shows a guide as it turns out with the visitor's own objects, without a GL context. */
export const IdeaPicture = memo(function IdeaPicture({
  guideId,
  width,
  height,
}: IdeaPictureProps): ReactElement {
  const { objects } = useContent();
  const { collectedObjects } = useProgressSummary();
  const { getGeometry } = useEditor();

  const pieces = useMemo(() => {
    const objectIds = collectedObjects.map(({ id }) => id);
    if (guideId === null) {
      return createLooseCollage(objectIds, width, height);
    }
    const parts = buildGuideFigure(guideId, objectIds, getGeometry);
    return createCollage({ parts, getGeometry }, width, height);
  }, [guideId, collectedObjects, getGeometry, width, height]);

  return (
    <View aria-hidden style={{ width, height }}>
      {pieces.map(({ objectId, x, y, size, rotationRad }, index) => (
        <Image
          key={index}
          source={getById(objects, objectId).image}
          style={[
            styles.piece,
            { left: x - size / 2, top: y - size / 2, width: size, height: size },
            { transform: [{ rotate: `${rotationRad}rad` }] },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
});
