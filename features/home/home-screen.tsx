import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { AllFound } from './all-found';
import { BrandHeader } from './brand-header';
import { NextHint } from './next-hint';

export function HomeScreen(): ReactElement {
  const insets = useTabScreenInsets();
  const { isTablet, sidePadding } = useScreenLayout();
  const { nextObject } = useProgressSummary();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={[
        styles.content,
        sidePadding,
        { gap: isTablet ? spacing.lg : spacing.sm, paddingBottom: insets.bottom },
      ]}
    >
      <BrandHeader />
      {nextObject ? <NextHint key={nextObject.id} object={nextObject} /> : <AllFound />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
