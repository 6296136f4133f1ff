import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useArState } from '@/hooks/use-ar-state';

interface RegistrationProgressProps {
  /** True omits the counts, so that large text fits between the viewfinder's corners. */
  isCompact?: boolean;
}

/** Keeps moving while marker registration freezes the camera image. Absent once all are ready. */
export function RegistrationProgress({
  isCompact,
}: RegistrationProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const { readyMarkerCount, markerCount } = useArState();

  if (readyMarkerCount === markerCount) {
    return null;
  }
  return (
    <View style={styles.pill}>
      <ActivityIndicator aria-hidden color={colorTokens.goldLight} />
      <AppText variant="caption" color="textOnDark" style={styles.label}>
        {isCompact
          ? t('hunt.preparingShort')
          : t('hunt.preparing', { readyMarkerCount, markerCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.cameraPanel,
  },
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
