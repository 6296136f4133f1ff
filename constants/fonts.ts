export const fontNames = {
  regular: 'MonaSans-Regular',
  medium: 'MonaSans-Medium',
  semibold: 'MonaSans-SemiBold',
  bold: 'MonaSans-Bold',
  wordmark: 'Galada-Regular',
  signature: 'Montez-Regular',
} as const;

export const textStyles = {
  display: { fontFamily: fontNames.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontNames.semibold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: fontNames.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: fontNames.regular, fontSize: 20, lineHeight: 30 },
  body: { fontFamily: fontNames.regular, fontSize: 16, lineHeight: 24 },
  callout: { fontFamily: fontNames.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontNames.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontNames.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontNames.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontNames.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontNames.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  wordmark: { fontFamily: fontNames.wordmark, fontSize: 30, lineHeight: 48 },
  wordmarkLarge: { fontFamily: fontNames.wordmark, fontSize: 48, lineHeight: 76 },
  signature: { fontFamily: fontNames.signature, fontSize: 36, lineHeight: 48 },
} as const;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 2;
/** `display` text then keeps a long German word in one piece, and is still the largest text. */
export const MAX_DISPLAY_FONT_SCALE = 1.4;
