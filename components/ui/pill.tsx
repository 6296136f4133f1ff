import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colorTokens, shadows, type ColorToken } from '@/constants/colors';
import type { TextVariant } from '@/constants/fonts';
import { spacing } from '@/constants/layout';

import { AppText } from './app-text';
import { GradientFill, type GradientName } from './gradient-fill';
import { Icon, type IconName } from './icon';

/** Fully round up to one line of 200% text. Round ends would crowd a wrapped label. */
const CORNER_RADIUS = 30;

export type PillVariant =
  | 'primary'
  | 'secondary'
  | 'outlined'
  | 'gold'
  | 'raised'
  | 'overlay'
  | 'destructive'
  | 'success'
  | 'plain';

interface PillAppearance {
  background: ColorToken;
  foreground: ColorToken;
  gradient?: GradientName;
  boxShadow?: string;
  isOutlined?: boolean;
}

const APPEARANCES: Record<PillVariant, PillAppearance> = {
  primary: { background: 'transparent', foreground: 'textOnDark', gradient: 'primary' },
  secondary: { background: 'control', foreground: 'text' },
  outlined: { background: 'card', foreground: 'text', isOutlined: true },
  gold: { background: 'transparent', foreground: 'text', gradient: 'gold' },
  raised: { background: 'card', foreground: 'text', boxShadow: shadows.card },
  overlay: { background: 'cameraPanel', foreground: 'textOnDark' },
  destructive: { background: 'error', foreground: 'textOnDark' },
  success: { background: 'successBackground', foreground: 'success' },
  plain: { background: 'transparent', foreground: 'text' },
};

interface PillProps {
  variant: PillVariant;
  label?: string;
  textVariant?: TextVariant;
  icon?: IconName;
  iconSize?: number;
  iconColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** The shape and colours that `Button`, `IconButton` and `Badge` share. */
export function Pill({
  variant,
  label,
  textVariant,
  icon,
  iconSize,
  iconColor,
  style,
}: PillProps): ReactElement {
  const { background, foreground, gradient, boxShadow, isOutlined } = APPEARANCES[variant];

  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colorTokens[background], boxShadow },
        isOutlined && styles.outlined,
        style,
      ]}
    >
      {gradient && (
        <View style={[StyleSheet.absoluteFill, styles.gradientClip]}>
          <GradientFill name={gradient} />
        </View>
      )}
      {icon && <Icon name={icon} size={iconSize} color={iconColor ?? foreground} />}
      {label !== undefined && (
        <AppText variant={textVariant} color={foreground} align="center" style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
  outlined: { borderWidth: 2, borderColor: colorTokens.text },
  gradientClip: { borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  label: { flexShrink: 1 },
});
