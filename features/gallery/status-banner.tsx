import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useReadAloud } from '@/hooks/use-read-aloud';

interface StatusBannerProps {
  icon: IconName;
  message: string;
  isHighlighted?: boolean;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

/** Says what to do next. Its height is the same without a button, so the grid does not move. */
export function StatusBanner({
  icon,
  message,
  isHighlighted = false,
  action,
}: StatusBannerProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const isStacked = !useIsLandscape() && hasLargeText;
  const color = isHighlighted ? 'overline' : 'textSecondary';
  useReadAloud([message]);

  return (
    <View style={[styles.banner, isHighlighted && styles.highlightedBanner]}>
      <View style={[styles.messageRow, isStacked && styles.stackedMessageRow]}>
        <Icon name={icon} size={18} color={color} />
        <SpokenText variant="captionStrong" color={color} style={styles.message}>
          {message}
        </SpokenText>
      </View>
      {action && <Button size="medium" {...action} style={isStacked && styles.wideButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.large + spacing.xs,
    backgroundColor: colorTokens.tile,
  },
  highlightedBanner: { backgroundColor: colorTokens.goldBackground },
  messageRow: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm + 2,
    paddingRight: spacing.sm,
  },
  stackedMessageRow: { flexBasis: '100%', paddingVertical: spacing.xs },
  wideButton: { flexGrow: 1 },
  message: { flex: 1 },
});
