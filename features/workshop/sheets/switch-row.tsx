import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface SwitchRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, isChecked, onChange }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.tile,
  },
  label: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.inputBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colorTokens.text },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colorTokens.card },
});
