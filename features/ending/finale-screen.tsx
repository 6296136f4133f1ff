import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSuccessHaptic } from '@/components/feedback';
import { PageTitle } from '@/components/sculpture/page-text';
import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { TwoPane } from '@/components/ui/two-pane';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';
import { countCorrectFirstAnswers } from '@/domain/quiz';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useSeenCounts } from '@/hooks/use-seen-counts';

import { ObjectRing } from './object-ring';
import { formatRecapEntry, Recap, type RecapEntry } from './recap';

const BACKGROUND_COLORS = [
  colorTokens.goldBackground,
  colorTokens.goldLight,
  colorTokens.gold,
] as const;

export function FinaleScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const { uncollectedCount } = useProgressSummary();
  const entries = useRecapEntries();
  const title = t('ending.title');
  const subtitle = t('ending.subtitle');
  const actionLabel =
    uncollectedCount > 0
      ? t('ending.collectInGallery', { count: uncollectedCount })
      : t('gallery.openWorkshop');
  useReadAloud([title, subtitle, ...entries.map(formatRecapEntry), actionLabel]);

  useEffect(() => {
    playSuccessHaptic();
    updatePreferences({ hasSeenFinale: true });
  }, [updatePreferences]);

  function leaveFinale(): void {
    if (uncollectedCount > 0) {
      router.dismissTo('/gallery?section=objects');
    } else {
      router.replace('/workshop');
    }
  }

  const verticalPadding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <LinearGradient
      colors={BACKGROUND_COLORS}
      style={[styles.screen, sidePadding, verticalPadding]}
    >
      <TwoPane
        picture={<ObjectRing />}
        footer={
          <Button
            icon={uncollectedCount > 0 ? 'grid' : 'hammer-outline'}
            label={actionLabel}
            onPress={leaveFinale}
          />
        }
      >
        <View style={styles.titles}>
          <PageTitle align="center">{title}</PageTitle>
          <SpokenText variant={isTablet ? 'title' : 'callout'} align="center">
            {subtitle}
          </SpokenText>
        </View>
        <Recap entries={entries} />
      </TwoPane>
    </LinearGradient>
  );
}

/** Omits a count of zero, which would read as a failure to a child who skipped the quizzes. */
function useRecapEntries(): RecapEntry[] {
  const { t } = useTranslation();
  const { foundCount } = useProgressSummary();
  const { seenCount } = useSeenCounts();
  const correctCount = useProgressStore((state) => countCorrectFirstAnswers(state.quizResults));

  const entries: RecapEntry[] = [
    { icon: 'sparkles', count: foundCount, label: t('ending.objectsFound') },
    { icon: 'eye', count: seenCount, label: t('ending.sculpturesSeen') },
    { icon: 'bulb', count: correctCount, label: t('ending.quizzesRight', { count: correctCount }) },
  ];
  return entries.filter(({ count }) => count > 0);
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, paddingBottom: spacing.xs },
  screen: { flex: 1, overflow: 'hidden' },
});
