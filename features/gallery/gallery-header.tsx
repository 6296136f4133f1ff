import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MAX_DISPLAY_FONT_SCALE } from '@/constants/fonts';
import { sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { OBJECT_COUNT } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useSeenCounts } from '@/hooks/use-seen-counts';

const SECTIONS = ['objects', 'sculptures'] as const;

type GallerySection = (typeof SECTIONS)[number];

interface GalleryHeaderProps {
  section: GallerySection;
  onSectionChange: (section: GallerySection) => void;
}

export function GalleryHeader({ section, onSectionChange }: GalleryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const hasRooms = useContent().rooms.length > 0;
  const { collectedCount } = useProgressSummary();
  const seenCounts = useSeenCounts();
  const isComplete =
    section === 'objects'
      ? collectedCount === OBJECT_COUNT
      : seenCounts.seenCount === seenCounts.totalCount;
  const isSingleRow = isLandscape && !hasLargeText;

  const sectionControl = (
    <SegmentedControl
      label={t('gallery.sectionLabel')}
      options={SECTIONS.map((value) => ({ value, label: t(`gallery.sections.${value}`) }))}
      value={section}
      onChange={onSectionChange}
      style={isSingleRow && styles.inlineControl}
    />
  );

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {t('common.gallery')}
        </AppText>
        {isSingleRow && sectionControl}
        <View style={[styles.accessories, hasLargeText && styles.wideAccessories]}>
          <Badge
            variant={isComplete ? 'gold' : 'secondary'}
            icon={isComplete ? 'star' : undefined}
            label={
              section === 'objects'
                ? t('common.collectedCount', { collectedCount })
                : t('album.seenCount', { ...seenCounts })
            }
            style={styles.count}
          />
          {section === 'sculptures' && hasRooms && (
            <IconButton
              icon="map-outline"
              label={t('album.openFloorPlan')}
              onPress={() => router.navigate('/floor-plan')}
            />
          )}
        </View>
      </View>
      {!isSingleRow && sectionControl}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  inlineControl: { width: 300, marginLeft: spacing.xxl },
  accessories: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // On a line of its own in both sections, so that switching them moves no control.
  wideAccessories: { minWidth: 280, justifyContent: 'space-between' },
  count: { flexShrink: 1, minHeight: sizes.smallButton },
});
