import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colorTokens, shadows } from '@/constants/colors';
import { MAX_FONT_SCALE } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `raised` floats over a picture; `inset` lies on a page or a sheet. */
  variant?: 'raised' | 'inset';
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A toolbar has no room for the 200% that other text may reach. */
const MAX_RAISED_FONT_SCALE = 1.3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'inset',
  maxFontScale = variant === 'raised' ? MAX_RAISED_FONT_SCALE : MAX_FONT_SCALE,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={[styles.track, styles[variant]]} />
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isChecked && styles.checkedThumb]}>
              <AppText
                variant="label"
                color={isChecked ? 'textOnDark' : 'textSecondary'}
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  track: { position: 'absolute', left: 0, right: 0, top: 2, bottom: 2, borderRadius: radii.large },
  raised: { backgroundColor: colorTokens.card, boxShadow: shadows.card },
  inset: { backgroundColor: colorTokens.control },
  segment: { flexGrow: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs + 2 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  checkedThumb: { backgroundColor: colorTokens.text },
});
