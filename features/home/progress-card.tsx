import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ObjectTile } from '@/components/object-tile';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, type ColorToken } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { ProgressRings } from './progress-rings';

const TILE_SIZE = 48;

export function ProgressCard(): ReactElement {
  const { t } = useTranslation();
  const { foundCount, collectedCount, uncollectedCount } = useProgressSummary();
  const { isTablet } = useScreenLayout();
  const uncollectedText =
    uncollectedCount > 0 && t('home.uncollected', { count: uncollectedCount });
  const labels = [
    t('common.foundCount', { foundCount }),
    t('common.collectedCount', { collectedCount }),
    uncollectedText,
  ];

  return (
    <Touchable
      label={labels.filter(Boolean).join(', ')}
      accessibilityHint={t('home.opensGallery')}
      onPress={() => router.navigate('/gallery?section=objects')}
    >
      <Card style={[styles.card, isTablet && styles.tabletCard]}>
        <View style={styles.summary}>
          <ProgressRings
            size={isTablet ? 56 : 38}
            foundCount={foundCount}
            collectedCount={collectedCount}
          />
          <View style={styles.legend}>
            <LegendItem color="gold" count={foundCount} suffix={t('home.foundSuffix')} />
            <LegendItem color="text" count={collectedCount} suffix={t('home.collectedSuffix')} />
          </View>
          {uncollectedCount > 0 && !isTablet ? (
            <Badge
              variant="gold"
              icon="sparkles"
              label={`${uncollectedCount}`}
              style={styles.badge}
            />
          ) : (
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          )}
        </View>
        {isTablet && <ObjectRow />}
        {isTablet && uncollectedText && (
          <AppText variant="label" color="overline">
            {uncollectedText}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

function ObjectRow(): ReactElement {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  // The row wraps by halves, so that no tile stands alone.
  const halves = [objects.slice(0, objects.length / 2), objects.slice(objects.length / 2)];

  return (
    <View style={styles.objects}>
      {halves.map((half) => (
        <View key={half[0].id} style={styles.objects}>
          {half.map((object) => (
            <ObjectTile
              key={object.id}
              object={object}
              status={objectStates[object.id].status}
              size={TILE_SIZE}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface LegendItemProps {
  color: ColorToken;
  count: number;
  suffix: string;
}

function LegendItem({ color, count, suffix }: LegendItemProps): ReactElement {
  const { isTablet } = useScreenLayout();

  return (
    <View style={styles.legendItem}>
      <View style={[styles.legendDot, { backgroundColor: colorTokens[color] }]} />
      <AppText variant={isTablet ? 'title' : 'headline'} style={styles.count}>
        {count}
        <AppText
          variant={isTablet ? 'callout' : 'caption'}
          color="textSecondary"
          style={styles.suffix}
        >
          {suffix}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs + 2, paddingHorizontal: spacing.sm },
  tabletCard: { gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.xxl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legend: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm + 2 },
  legendItem: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  legendDot: { width: 8, height: 8, borderRadius: radii.pill },
  count: { flexShrink: 1 },
  // On Android a nested line height would override the count's and clip it.
  suffix: { lineHeight: undefined },
  badge: { paddingHorizontal: spacing.sm },
  objects: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
