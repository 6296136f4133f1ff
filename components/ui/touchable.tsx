import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { colorTokens } from '@/constants/colors';
import { sizes } from '@/constants/layout';
import { pressedStyles } from '@/constants/motion';

import { useGuardedPress } from './double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** The accessible name. */
  label: string;
  feedback?: keyof typeof pressedStyles;
  /** True takes every tap of a quick series, as a key or a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a role, a label, a 48-point target, a pressed state, and one press
 * per double tap.
 */
export function Touchable({
  label,
  feedback = 'button',
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressHandlers = useGuardedPress(onPress, isRepeatable);

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyles[feedback]]}
      {...pressHandlers}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    backgroundColor: colorTokens.touchBarrier,
  },
});
