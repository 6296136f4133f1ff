import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export interface RecapEntry {
  icon: IconName;
  count: number;
  label: string;
}

interface RecapProps {
  entries: readonly RecapEntry[];
}

/** The visit in numbers: side by side, or in large text one below another. */
export function Recap({ entries }: RecapProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Card style={[styles.card, !hasLargeText && styles.columns]}>
      {entries.map(({ icon, count, label }, index) => (
        <View
          key={icon}
          accessible
          aria-label={`${count} ${label}`}
          style={hasLargeText ? styles.row : [styles.column, index > 0 && styles.dividedColumn]}
        >
          <Icon name={icon} size={18} color="overline" />
          <AppText variant={hasLargeText ? 'title' : 'display'}>{count}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align={hasLargeText ? 'left' : 'center'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  dividedColumn: { borderLeftWidth: 1, borderLeftColor: colorTokens.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flexShrink: 1 },
});
