import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

const DOT_SIZE = 8;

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
        <Dot key={index} isCurrent={index === currentIndex} />
      ))}
    </View>
  );
}

function Dot({ isCurrent }: { isCurrent: boolean }): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? 3 * DOT_SIZE : DOT_SIZE, { duration: durationsMs.normal }),
  }));

  return <Animated.View style={[styles.dot, isCurrent && styles.currentDot, widthStyle]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: { height: DOT_SIZE, borderRadius: radii.pill, backgroundColor: colorTokens.silhouette },
  currentDot: { backgroundColor: colorTokens.text },
});
