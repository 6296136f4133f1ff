import { use, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colorTokens, type ColorToken } from '@/constants/colors';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from '@/constants/fonts';

import { HeadingRefContext } from './heading-focus';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const headingRef = use(HeadingRefContext);

  return (
    <Text
      ref={textProps.role === 'heading' ? headingRef : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colorTokens[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
