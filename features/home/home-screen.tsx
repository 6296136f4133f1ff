import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import allFoundImage from '@/assets/images/all_found.webp';
import { Notice } from '@/components/notice-card';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { contentColumn, spacing } from '@/constants/layout';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { BrandHeader } from './brand-header';
import { HintCard } from './hint-card';
import { ProgressCard } from './progress-card';
import { useIsCompactLayout } from './use-is-compact-layout';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useTabScreenInsets();
  const { nextObject } = useProgressSummary();
  const isCompact = useIsCompactLayout();
  const changeOrderProps = {
    icon: 'swap-vertical',
    label: t('home.changeOrder'),
    onPress: () => router.navigate('/hint-order'),
  } as const;

  return (
    <ScrollView
      style={{ marginTop: insets.top }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <BrandHeader />
      <ProgressCard />
      {nextObject ? (
        <>
          <View style={styles.sectionHeader}>
            <AppText role="heading" variant="title">
              {t('home.nextFind')}
            </AppText>
            {isCompact ? (
              <IconButton {...changeOrderProps} />
            ) : (
              <Button variant="secondary" size="small" {...changeOrderProps} />
            )}
          </View>
          <HintCard object={nextObject} />
        </>
      ) : (
        <Card style={styles.allFoundCard}>
          <Notice
            image={isCompact ? undefined : allFoundImage}
            title={t('common.allFound')}
            message={t('home.allFoundMessage')}
          >
            <Button
              icon="hammer-outline"
              label={t('home.openWorkshop')}
              onPress={() => router.navigate('/workshop')}
            />
          </Notice>
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  allFoundCard: {
    flexGrow: 1,
    justifyContent: 'center',
    marginTop: spacing.sm,
    padding: spacing.xl,
  },
});
