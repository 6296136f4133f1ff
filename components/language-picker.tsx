import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import type { Language } from '@/domain/language';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useLanguage } from '@/locales/use-language';

import { Button } from './ui/button';

// Each language is named in itself, whatever the current language.
const OPTIONS = [
  { language: 'de', label: 'Deutsch' },
  { language: 'en', label: 'English' },
] as const;

interface LanguagePickerProps {
  selectedVariant: 'primary' | 'outlined';
  onSelect: (language: Language) => void;
}

export function LanguagePicker({ selectedVariant, onSelect }: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  const hasLargeText = useHasLargeText();
  const size = useIsNarrowScreen() ? 'medium' : 'large';

  return (
    <View role="radiogroup" aria-label={t('common.language')} style={styles.row}>
      {OPTIONS.map(({ language, label }) => {
        const isSelected = language === selectedLanguage;
        return (
          <Button
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={language}
            label={label}
            size={size}
            variant={isSelected ? selectedVariant : 'secondary'}
            icon={isSelected && !hasLargeText ? 'checkmark-circle' : undefined}
            onPress={() => onSelect(language)}
            style={styles.option}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '48%' },
});
