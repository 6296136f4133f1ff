import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useReadAloud } from '@/hooks/use-read-aloud';

interface StatusBannerProps {
  icon: IconName;
  message: string;
  isHighlighted?: boolean;
  /** A button. */
  children?: ReactNode;
}

/** Says what to do next. Its height is the same without a button, so the grid does not move. */
export function StatusBanner({
  icon,
  message,
  isHighlighted = false,
  children,
}: StatusBannerProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const color = isHighlighted ? 'overline' : 'textSecondary';
  useReadAloud([message]);

  return (
    <View style={[styles.banner, isHighlighted && styles.highlightedBanner]}>
      <View style={[styles.messageRow, hasLargeText && styles.wideMessageRow]}>
        <Icon name={icon} size={18} color={color} />
        <SpokenText variant="captionStrong" color={color} style={styles.message}>
          {message}
        </SpokenText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    paddingRight: spacing.xs + 2,
    borderRadius: radii.large + spacing.xs,
    backgroundColor: colorTokens.tile,
  },
  highlightedBanner: { backgroundColor: colorTokens.goldBackground },
  messageRow: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  wideMessageRow: { flexBasis: 280 },
  message: { flex: 1 },
});
