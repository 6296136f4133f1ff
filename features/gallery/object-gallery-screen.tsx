import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { announceMessage, playSuccessHaptic } from '@/components/feedback';
import { contentColumn, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useProgressStore } from '@/context/stores-context';
import { OBJECT_COUNT, type CollectibleObject } from '@/domain/content';
import type { ObjectStatus } from '@/domain/progress';
import { useModelLibrary } from '@/hooks/use-model-library';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';
import { useLocalizeField } from '@/locales/use-language';

import { GalleryHeader } from './gallery-header';
import { getGridLayout } from './grid/grid-layout';
import { ObjectGrid } from './grid/object-grid';
import { ModelFailureRow } from './model-failure-row';
import { CelebrationSheet } from './sheets/celebration-sheet';
import { CollectedObjectSheets } from './sheets/collected-object-sheets';
import { LockedObjectSheet } from './sheets/locked-object-sheet';
import { useScrollToFoundSlot } from './use-scroll-to-found-slot';

type OpenSheet =
  { name: 'locked' | 'collected'; object: CollectibleObject } | { name: 'celebration' };

export function ObjectGalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const insets = useTabScreenInsets();
  const gridWidth = Math.min(useSafeAreaFrame().width, sizes.maxContentWidth) - 2 * spacing.lg;
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => getGridLayout(gridWidth, fontScale), [gridWidth, fontScale]);
  const scrollViewRef = useScrollToFoundSlot(layout);
  const isFocused = useIsFocused();
  const libraryState = useModelLibrary();
  const collectObject = useProgressStore((state) => state.collectObject);
  const isComplete = useProgressSummary().collectedCount === OBJECT_COUNT;
  const [collectingObject, setCollectingObject] = useState<CollectibleObject | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // A sheet covers the whole app, so a celebration waits until the visitor returns to this tab.
  const sheet = isFocused ? openSheet : null;

  useEffect(() => {
    if (collectingObject) {
      const timeoutId = setTimeout(() => {
        setCollectingObject(null);
        if (isComplete) {
          setOpenSheet({ name: 'celebration' });
        }
      }, durationsMs.reward);
      return () => clearTimeout(timeoutId);
    }
  }, [collectingObject, isComplete]);

  function handleSlotPress(object: CollectibleObject, status: ObjectStatus): void {
    // The second tap of a double tap on Collect would cover the animation with a sheet.
    if (object === collectingObject) {
      return;
    }
    if (status === 'found') {
      collectObject(object.id);
      setCollectingObject(object);
      playSuccessHaptic();
      announceMessage(t('gallery.collected', { name: localizeField(object, 'name') }));
    } else {
      setOpenSheet({ name: status, object });
    }
  }

  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <GalleryHeader />
        {libraryState.status === 'failed' && <ModelFailureRow onRetry={libraryState.retry} />}
        <ObjectGrid
          layout={layout}
          modelLibrary={libraryState.status === 'ready' ? libraryState.modelLibrary : null}
          collectingObject={collectingObject}
          isPaused={sheet !== null}
          onSlotPress={handleSlotPress}
        />
      </ScrollView>
      {sheet?.name === 'locked' && <LockedObjectSheet object={sheet.object} onClose={closeSheet} />}
      {sheet?.name === 'collected' && (
        <CollectedObjectSheets
          object={sheet.object}
          libraryState={libraryState}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'celebration' && <CelebrationSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
});
