import type { ReactElement } from 'react';
import { StyleSheet, Switch, View, type StyleProp, type ViewStyle } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const TRACK_COLORS = { false: colorTokens.inputBorder, true: colorTokens.text };

interface SwitchRowProps {
  icon?: IconName;
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The platform's switch. The whole row is the touch target and the screen reader's element. */
export function SwitchRow({
  icon,
  label,
  description,
  isChecked,
  onChange,
  style,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <SwitchIndicator isChecked={isChecked} />
    </Touchable>
  );
}

/** Only shows the state: the enclosing control takes the touch. */
export function SwitchIndicator({ isChecked }: Pick<SwitchRowProps, 'isChecked'>): ReactElement {
  return (
    <View aria-hidden style={styles.switch}>
      <Switch
        value={isChecked}
        trackColor={TRACK_COLORS}
        thumbColor={colorTokens.card}
        ios_backgroundColor={TRACK_COLORS.false}
      />
    </View>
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
  texts: { flex: 1, gap: 2 },
  switch: { pointerEvents: 'none' },
});
