import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/constants/layout';
import { pressedStyles } from '@/constants/motion';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. */
  label: string;
  feedback?: keyof typeof pressedStyles;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a 48-point target and a pressed state. */
export function Touchable({
  label,
  feedback = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyles[feedback]]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
