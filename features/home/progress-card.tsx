import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens, type ColorToken } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { ProgressRings } from './progress-rings';
import { useIsCompactLayout } from './use-is-compact-layout';

export function ProgressCard(): ReactElement {
  const { t } = useTranslation();
  const { foundCount, collectedCount, uncollectedCount } = useProgressSummary();
  const isCompact = useIsCompactLayout();
  const latestFoundObject = useLatestFoundObject();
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
      onPress={() => router.navigate('/gallery')}
    >
      <Card>
        <View style={[styles.summary, isCompact && styles.compactSummary]}>
          <ProgressRings
            size={isCompact ? 72 : 104}
            foundCount={foundCount}
            collectedCount={collectedCount}
            centerImage={latestFoundObject?.image}
          />
          <View style={styles.legend}>
            <LegendRow color="gold" count={foundCount} suffix={t('home.foundSuffix')} />
            <LegendRow color="text" count={collectedCount} suffix={t('home.collectedSuffix')} />
          </View>
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </View>
        </View>
        {uncollectedText !== false && (
          <View style={styles.uncollectedStrip}>
            <Icon name="sparkles" size={14} color="overline" />
            <AppText variant="captionStrong" color="overline" style={styles.flexibleText}>
              {uncollectedText}
            </AppText>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

function useLatestFoundObject(): CollectibleObject | undefined {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const latestFoundAt = Math.max(...objects.map(({ id }) => objectStates[id].foundAt ?? 0));
  return objects.findLast(({ id }) => objectStates[id].foundAt === latestFoundAt);
}

interface LegendRowProps {
  color: ColorToken;
  count: number;
  suffix: string;
}

function LegendRow({ color, count, suffix }: LegendRowProps): ReactElement {
  return (
    <View style={styles.legendRow}>
      <View style={[styles.legendDot, { backgroundColor: colorTokens[color] }]} />
      <AppText variant="display" style={styles.flexibleText}>
        {count}
        <AppText variant="callout" color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: '4%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  compactSummary: { paddingVertical: spacing.sm, paddingLeft: spacing.md },
  legend: { flexShrink: 1 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendDot: { width: 10, height: 10, borderRadius: radii.pill },
  flexibleText: { flexShrink: 1 },
  // On Android a nested line height would override the count's and clip it.
  suffix: { lineHeight: undefined },
  chevron: { position: 'absolute', top: 0, bottom: 0, right: spacing.md, justifyContent: 'center' },
  uncollectedStrip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
    backgroundColor: colorTokens.goldBackground,
  },
});
