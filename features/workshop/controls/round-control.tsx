import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';

/** Controls that float beside the figure would cover it at the 200% that other text may reach. */
export const MAX_FLOATING_FONT_SCALE = 1.3;

interface RoundControlProps extends Omit<TouchableProps, 'children' | 'feedback' | 'style'> {
  icon: ReactElement;
  /** `handle` acts on the selected part and is outlined like it; `activeHandle` is being dragged. */
  variant?: 'plain' | 'handle' | 'activeHandle';
}

/** A disc with `label` below it, which floats beside the figure. */
export function RoundControl({
  icon,
  variant = 'plain',
  ...touchableProps
}: RoundControlProps): ReactElement {
  return (
    <Touchable style={styles.control} {...touchableProps}>
      <View style={[styles.disc, styles[variant]]}>{icon}</View>
      <ControlCaption text={touchableProps.label} />
    </Touchable>
  );
}

interface ControlCaptionProps {
  text: string;
}

export function ControlCaption({ text }: ControlCaptionProps): ReactElement {
  return (
    <AppText
      variant="small"
      align="center"
      maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 2 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconButton,
    height: sizes.iconButton,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  plain: { backgroundColor: colorTokens.card },
  handle: { borderWidth: 2, borderColor: colorTokens.gold, backgroundColor: colorTokens.card },
  activeHandle: { backgroundColor: colorTokens.gold },
  // The background keeps it legible over a part or the camera image.
  caption: {
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.small,
    backgroundColor: `${colorTokens.card}D9`,
    overflow: 'hidden',
  },
});
