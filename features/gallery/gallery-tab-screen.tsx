import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';
import { OBJECT_COUNT, type CollectibleObject } from '@/domain/content';
import { MIN_INVITATION_OBJECT_COUNT, type ObjectStatus } from '@/domain/progress';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useModelLibrary } from '@/hooks/use-model-library';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { AlbumIntroduction } from './album/album-introduction';
import type { AlbumRow } from './album/album-rows';
import { useAlbumList } from './album/use-album-list';
import { CollectionBanner } from './collection-banner';
import { GalleryHeader } from './gallery-header';
import { ObjectGrid } from './grid/object-grid';
import { useGridLayout } from './grid/use-grid-layout';
import { BuildInvitationSheet } from './sheets/build-invitation-sheet';
import { CollectedObjectSheets } from './sheets/collected-object-sheets';
import { LockedObjectSheet } from './sheets/locked-object-sheet';
import { StatusBanner } from './status-banner';
import { useCollectAction } from './use-collect-action';
import { useScrollToFoundSlot } from './use-scroll-to-found-slot';

/** About one screen of album rows. The list renders the next ones after its first frame. */
const INITIAL_ROW_COUNT = 6;
/** In screen heights. The default of 21 would decode hundreds of photos. */
const RENDER_WINDOW_SIZE = 5;

type OpenSheet =
  { name: 'locked' | 'collected'; object: CollectibleObject } | { name: 'invitation' };

/** One list serves both sections, so the header that switches them keeps a screen reader's focus. */
export function GalleryTabScreen(): ReactElement {
  const { t } = useTranslation();
  const isAlbum = useLocalSearchParams<{ section?: string }>().section === 'sculptures';
  const insets = useTabScreenInsets();
  const { sidePadding } = useScreenLayout();
  const album = useAlbumList();
  const layout = useGridLayout();
  const modelState = useModelLibrary();
  // Without its models, the Gallery shows images.
  const modelLibrary = modelState.status === 'ready' ? modelState.modelLibrary : null;
  const { collectedCount } = useProgressSummary();
  const hasSeenInvitation = usePreferencesStore((state) => state.hasSeenBuildInvitation);
  const listRef = useRef<FlatList<AlbumRow>>(null);
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // A reset cancels an invitation that is still pending.
  if (openSheet?.name === 'invitation' && collectedCount === 0) {
    setOpenSheet(null);
  }
  // A sheet covers the whole app, so it stays pending while another screen has the focus.
  const sheet = useIsFocused() ? openSheet : null;
  const { collectingObjects, collectObject, collectAllObjects } = useCollectAction(() => {
    const isFirstInvitation = collectedCount >= MIN_INVITATION_OBJECT_COUNT && !hasSeenInvitation;
    if (isFirstInvitation || collectedCount === OBJECT_COUNT) {
      setOpenSheet({ name: 'invitation' });
      // The banner shows the next step once the sheet is dismissed.
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  });
  useScrollToFoundSlot(listRef, layout, isAlbum ? null : (headerSize?.height ?? null));

  function handleSlotPress(object: CollectibleObject, status: ObjectStatus): void {
    if (status === 'found') {
      collectObject(object);
    } else if (collectingObjects.length === 0) {
      setOpenSheet({ name: status, object });
    }
  }

  const closeSheet = (): void => setOpenSheet(null);

  const header = (
    <View testID="gallery-header" onLayout={handleHeaderLayout} style={styles.header}>
      <GalleryHeader
        section={isAlbum ? 'sculptures' : 'objects'}
        onSectionChange={(section) => router.setParams({ section })}
      />
      {isAlbum ? <AlbumIntroduction /> : <CollectionBanner onCollectAll={collectAllObjects} />}
      {!isAlbum && modelState.status === 'failed' && (
        <StatusBanner
          icon="alert-circle-outline"
          message={t('gallery.modelsFailedTitle')}
          action={{ label: t('common.retry'), onPress: modelState.retry }}
        />
      )}
    </View>
  );
  const objectGrid = (
    <ObjectGrid
      layout={layout}
      modelLibrary={modelLibrary}
      collectingObjects={collectingObjects}
      isPaused={sheet !== null}
      onSlotPress={handleSlotPress}
    />
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={isAlbum ? album.rows : null}
        renderItem={album.renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={isAlbum ? null : objectGrid}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        // Android would detach the grid's GL view, and so destroy its context, off screen.
        removeClippedSubviews={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={[sidePadding, { paddingBottom: insets.bottom }]}
      />
      {sheet?.name === 'locked' && <LockedObjectSheet object={sheet.object} onClose={closeSheet} />}
      {sheet?.name === 'collected' && (
        <CollectedObjectSheets
          object={sheet.object}
          modelLibrary={modelLibrary}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'invitation' && <BuildInvitationSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm + 2 },
});
