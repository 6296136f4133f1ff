import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { postcardColors, type ColorToken } from '@/constants/colors';
import { textStyles, type TextVariant } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { getNameLength } from '@/domain/names';

import { getSignatureSizeFactor } from './signature';

/** Longer names are drawn smaller, so that the label keeps its height. */
const FULL_SIZE_TITLE_LENGTH = 16;
const FULL_SIZE_SIGNATURE_LENGTH = 14;
/** Multiply the font size of each text's variant. */
const SIZE_FACTORS = { title: 0.95, longTitle: 0.62, signature: 1.1, wordmark: 0.62 };

interface PostcardLabelProps {
  title: string;
  artistName: string | null;
  date: string;
  textScale: number;
  color: ColorToken;
}

export function PostcardLabel({
  title,
  artistName,
  date,
  textScale,
  color,
}: PostcardLabelProps): ReactElement {
  const { t } = useTranslation();
  const isTitleLong = getNameLength(title) > FULL_SIZE_TITLE_LENGTH;

  function renderText(text: string, variant: TextVariant, sizeFactor: number): ReactElement {
    const fontSize = textStyles[variant].fontSize * sizeFactor * textScale;
    const lineHeight = textStyles[variant].lineHeight * sizeFactor * textScale;
    return (
      <AppText
        variant={variant}
        color={color}
        align="center"
        numberOfLines={3}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {text}
      </AppText>
    );
  }

  return (
    <View style={styles.label}>
      {renderText(title, 'display', isTitleLong ? SIZE_FACTORS.longTitle : SIZE_FACTORS.title)}
      {artistName !== null &&
        renderText(
          artistName,
          'signature',
          SIZE_FACTORS.signature * getSignatureSizeFactor(artistName, FULL_SIZE_SIGNATURE_LENGTH),
        )}
      {renderText(date, 'caption', 1)}
      <View style={styles.rule} />
      {renderText(t('common.appName'), 'wordmark', SIZE_FACTORS.wordmark)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: 'center' },
  rule: {
    alignSelf: 'center',
    width: 28,
    height: 2,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    backgroundColor: postcardColors.ornament,
  },
});
