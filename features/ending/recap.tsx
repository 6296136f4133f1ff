import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useNarrationStore } from '@/context/narration-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export interface RecapEntry {
  icon: IconName;
  count: number;
  label: string;
}

interface RecapProps {
  entries: readonly RecapEntry[];
}

/** The text of `entry` for screen readers and read aloud. */
export function formatRecapEntry({ count, label }: RecapEntry): string {
  return `${count} ${label}`;
}

/** The visit in numbers: side by side, or in large text one below another. */
export function Recap({ entries }: RecapProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const spokenText = useNarrationStore((state) => state.currentSentence?.text);

  return (
    <Card style={[styles.card, !hasLargeText && styles.columns]}>
      {entries.map((entry, index) => (
        <View
          key={entry.icon}
          accessible
          aria-label={formatRecapEntry(entry)}
          style={[
            hasLargeText ? styles.row : [styles.column, index > 0 && styles.dividedColumn],
            formatRecapEntry(entry) === spokenText && styles.spokenEntry,
          ]}
        >
          {!hasLargeText && <Icon name={entry.icon} size={18} color="overline" />}
          <AppText variant={hasLargeText ? 'headline' : 'display'}>{entry.count}</AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align={hasLargeText ? 'left' : 'center'}
            style={styles.label}
          >
            {entry.label}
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
  spokenEntry: { backgroundColor: colorTokens.highlight },
  label: { flexShrink: 1 },
});
