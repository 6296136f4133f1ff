import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/constants/colors';
import { textStyles } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { getNameLength } from '@/domain/names';

const MIN_SIZE_FACTOR = 0.55;
// The script is already more than twice the size of body text.
const MAX_FONT_SIZE_MULTIPLIER = 1.3;

interface SignatureProps {
  artistName: string;
  /** The longest `artistName` that is drawn at full size. A longer one shrinks, then wraps. */
  fullSizeLength: number;
  color?: ColorToken;
}

export function getSignatureSizeFactor(artistName: string, fullSizeLength: number): number {
  return Math.min(1, Math.max(MIN_SIZE_FACTOR, fullSizeLength / getNameLength(artistName)));
}

export function Signature({ artistName, fullSizeLength, color }: SignatureProps): ReactElement {
  const sizeFactor = getSignatureSizeFactor(artistName, fullSizeLength);
  const fontSize = textStyles.signature.fontSize * sizeFactor;
  const lineHeight = textStyles.signature.lineHeight * sizeFactor;

  return (
    <AppText
      variant="signature"
      numberOfLines={3}
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      style={[styles.text, { fontSize, lineHeight }]}
    >
      {artistName}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The script's swashes extend beyond their advance width, where native text views clip.
  text: { paddingLeft: spacing.xs, paddingRight: spacing.sm },
});
