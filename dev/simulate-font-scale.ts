import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/** Applies a phone's text size setting, which react-native-web does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => {
      const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
      const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
      const scaledStyle = {
        fontSize: fontSize && fontSize * scale,
        lineHeight: lineHeight && lineHeight * scale,
      };
      return renderUnscaled({ ...props, style: [style, scaledStyle] }, ref);
    };
  }
}
