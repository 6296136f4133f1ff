import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/layout';

import type { IconName } from './icon';
import { Pill, type PillVariant } from './pill';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  icon: IconName;
  variant?: PillVariant;
}

export function IconButton({
  icon,
  variant = 'secondary',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <Pill
        variant={variant}
        icon={icon}
        iconColor={touchableProps.disabled ? 'textDisabled' : undefined}
        style={styles.disc}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: sizes.iconButton, height: sizes.iconButton },
});
