import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import type { IconName } from './icon';
import { Pill, type PillVariant } from './pill';

interface BadgeProps {
  label: string;
  variant?: PillVariant;
  icon?: IconName;
  iconColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ variant = 'secondary', style, ...pillProps }: BadgeProps): ReactElement {
  return (
    <Pill
      variant={variant}
      textVariant="captionStrong"
      iconSize={14}
      style={[styles.badge, style]}
      {...pillProps}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
