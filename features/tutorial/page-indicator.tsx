import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface PageIndicatorProps {
  pageCount: number;
  currentIndex: number;
}

export function PageIndicator({ pageCount, currentIndex }: PageIndicatorProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('tutorial.pagePosition', { pageNumber: currentIndex + 1, pageCount })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === currentIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colorTokens.silhouette },
  currentDot: { width: 24, backgroundColor: colorTokens.text },
});
