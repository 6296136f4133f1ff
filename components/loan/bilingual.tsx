import type { TFunction } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { TextVariant } from '@/constants/fonts';
import type { Language } from '@/domain/language';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLanguage } from '@/locales/use-language';

// Whoever picks up a loan device may not read the language that the last visitor chose.
const OTHER_LANGUAGES: Record<Language, Language> = { de: 'en', en: 'de' };

type Translate = (t: TFunction) => string;

function useBilingualTexts(translate: Translate): [text: string, otherText: string, Language] {
  const { t, i18n } = useTranslation();
  const otherLanguage = OTHER_LANGUAGES[useLanguage()];
  return [translate(t), translate(i18n.getFixedT(otherLanguage)), otherLanguage];
}

interface BilingualTextProps extends Pick<ComponentProps<typeof AppText>, 'role' | 'variant'> {
  translate: Translate;
  otherVariant: TextVariant;
}

/** A text in the app's language, above the same text in the other language. */
export function BilingualText({
  translate,
  otherVariant,
  ...textProps
}: BilingualTextProps): ReactElement {
  const [text, otherText, otherLanguage] = useBilingualTexts(translate);

  return (
    <View style={styles.texts}>
      <AppText align="center" {...textProps}>
        {text}
      </AppText>
      <AppText
        variant={otherVariant}
        color="textSecondary"
        align="center"
        accessibilityLanguage={otherLanguage}
      >
        {otherText}
      </AppText>
    </View>
  );
}

interface BilingualButtonProps extends Omit<ComponentProps<typeof Button>, 'label'> {
  translate: Translate;
}

export function BilingualButton({ translate, ...buttonProps }: BilingualButtonProps): ReactElement {
  const [text, otherText] = useBilingualTexts(translate);
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrowScreen() || hasLargeText;

  return (
    <Button
      size={isStacked ? 'small' : 'large'}
      label={[text, otherText].join(isStacked ? '\n' : ' · ')}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
