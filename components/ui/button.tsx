import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import type { IconName } from './icon';
import { Pill, type PillVariant } from './pill';
import { Touchable, type TouchableProps } from './touchable';

const CONTENT_SIZES = {
  large: { textVariant: 'headline', iconSize: 20 },
  medium: { textVariant: 'label', iconSize: 18 },
  small: { textVariant: 'captionStrong', iconSize: 16 },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  variant?: PillVariant;
  size?: keyof typeof CONTENT_SIZES;
  icon?: IconName;
}

/** `label` is the visible text and, unless `aria-label` is set, the accessible name. */
export function Button({
  variant = 'primary',
  size = 'large',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  // At 200%, most German labels of a large button would wrap.
  const fittedSize = useHasLargeText() && size === 'large' ? 'medium' : size;

  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <Pill
        variant={variant}
        label={touchableProps.label}
        icon={icon}
        style={[styles[fittedSize], touchableProps.disabled && styles.disabled]}
        {...CONTENT_SIZES[fittedSize]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  medium: {
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    gap: spacing.xs + 2,
  },
  small: {
    minHeight: sizes.smallButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    gap: spacing.xs,
  },
  disabled: { opacity: 0.4 },
});
