import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { TILE_GAP, usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { isAtPartLimit } from '@/features/workshop/editor/editor-state';
import { useEditorState } from '@/features/workshop/workshop-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { TrayTile } from './tray-tile';

interface ObjectTrayProps {
  /** A hidden tray keeps its scroll position. */
  isHidden: boolean;
}

export function ObjectTray({ isHidden }: ObjectTrayProps): ReactElement | null {
  const { collectedObjects, uncollectedCount } = useProgressSummary();
  const isFull = useEditorState(isAtPartLimit);

  if (collectedObjects.length > 0 && !isFull) {
    return <TileList objects={collectedObjects} isHidden={isHidden} />;
  }
  if (isHidden) {
    return null;
  }
  return collectedObjects.length > 0 ? (
    <PartLimitNotice />
  ) : (
    <EmptyTray hasUncollectedObject={uncollectedCount > 0} />
  );
}

interface TileListProps extends ObjectTrayProps {
  objects: CollectibleObject[];
}

/** A row that scrolls below the figure, and a grid beside it. */
function TileList({ objects, isHidden }: TileListProps): ReactElement {
  const { isSidePanel, contentWidth, tileSize } = usePanelLayout();
  const step = useEditorState((state) => state.guide?.step);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isSidePanel) {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    } else if (step) {
      const suggestedIndex = objects.findIndex(({ id }) => id === step.suggestedObjectId);
      const tileCenterX = spacing.lg + suggestedIndex * (tileSize + TILE_GAP) + tileSize / 2;
      scrollViewRef.current?.scrollTo({ x: Math.max(tileCenterX - contentWidth / 2, 0) });
    }
  }, [isSidePanel, step, objects, tileSize, contentWidth]);

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={isHidden ? styles.collapsed : styles.tray}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        scrollEnabled={!isSidePanel}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.tiles, isSidePanel && styles.grid]}
      >
        {objects.map((object) => (
          <TrayTile
            key={object.id}
            object={object}
            isSuggested={object.id === step?.suggestedObjectId}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function PartLimitNotice(): ReactElement {
  const message = useTranslation().t('workshop.errors.partLimit');
  useAnnouncement(message);

  return (
    <View style={styles.limitNotice}>
      <Icon name="information-circle" color="overline" />
      <AppText variant="captionStrong" style={styles.limitMessage}>
        {message}
      </AppText>
    </View>
  );
}

interface EmptyTrayProps {
  hasUncollectedObject: boolean;
}

function EmptyTray({ hasUncollectedObject }: EmptyTrayProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.emptyTray}>
      <AppText role="heading" variant="title" align="center">
        {t('workshop.emptyTray.title')}
      </AppText>
      <AppText variant="callout" color="textSecondary" align="center">
        {t(hasUncollectedObject ? 'workshop.emptyTray.collect' : 'workshop.emptyTray.find')}
      </AppText>
      <View style={styles.links}>
        {hasUncollectedObject && (
          <Button
            variant="gold"
            size="medium"
            icon="grid"
            label={t('common.gallery')}
            onPress={() => router.dismissTo('/gallery')}
            style={styles.link}
          />
        )}
        <Button
          variant={hasUncollectedObject ? 'secondary' : 'primary'}
          size="medium"
          icon="scan"
          label={t('common.hunt')}
          onPress={() => router.replace('/hunt')}
          style={styles.link}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends into the panel's padding, so that the ScrollView does not clip a tile's glow.
  tray: { marginBottom: -spacing.md },
  tiles: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: TILE_GAP,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  grid: { flexWrap: 'wrap', width: '100%' },
  collapsed: { height: 0, overflow: 'hidden' },
  limitNotice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.tile,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.goldBackground,
  },
  limitMessage: { flexShrink: 1 },
  emptyTray: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.sm },
  link: { flexGrow: 1 },
});
