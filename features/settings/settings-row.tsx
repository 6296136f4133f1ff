import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/layout';

interface SettingsRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  label,
  isDestructive = false,
  onPress,
}: SettingsRowProps): ReactElement {
  const color = isDestructive ? 'error' : 'text';

  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {!isDestructive && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  label: { flex: 1 },
});
