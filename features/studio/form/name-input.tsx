import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { fontNames, MAX_FONT_SCALE, textStyles } from '@/constants/fonts';
import { radii, sizes, spacing } from '@/constants/layout';
import { getNameLength, MAX_NAME_LENGTHS, type NameError, type NameField } from '@/domain/names';
import { useAnnouncement } from '@/hooks/use-announcement';

// `maxLength` counts UTF-16 code units, so it only bounds a paste. The longest emoji has 15.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

interface NameInputProps extends TextInputProps {
  field: NameField;
  value: string;
  error: NameError | null;
  ref: Ref<TextInput>;
  /** Shown below the field and its error. */
  suggestions?: ReactNode;
}

export function NameInput({
  field,
  value,
  error,
  suggestions,
  ...inputProps
}: NameInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`studio.form.${field}.label`);
  const length = getNameLength(value);
  const maxLength = MAX_NAME_LENGTHS[field];
  const errorMessage = error && t(`studio.form.${field}.${error}`, { maxLength });
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.textRow}>
        <AppText aria-hidden variant="captionStrong" style={styles.rowText}>
          {label}
        </AppText>
        <AppText
          aria-label={t('studio.form.characterCount', { length, maxLength })}
          variant="caption"
          color={error === 'tooLong' ? 'error' : 'textSecondary'}
        >
          {length}/{maxLength}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? undefined}
        value={value}
        placeholder={t(`studio.form.${field}.placeholder`)}
        placeholderTextColor={colorTokens.textSecondary}
        maxLength={maxLength * MAX_CODE_UNITS_PER_GRAPHEME}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoComplete="off"
        autoCorrect={false}
        submitBehavior="submit"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput, error && styles.invalidInput]}
        {...inputProps}
      />
      {errorMessage && (
        <View style={styles.textRow}>
          <Icon name="alert-circle" size={16} color="error" />
          <AppText role="alert" variant="caption" color="error" style={styles.rowText}>
            {errorMessage}
          </AppText>
        </View>
      )}
      {suggestions}
      {/* Separates the fields, and is replaced by an error without moving the form. */}
      {!errorMessage && !suggestions && <View style={styles.textRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  textRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: textStyles.caption.lineHeight,
    paddingHorizontal: spacing.sm,
  },
  rowText: { flex: 1 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colorTokens.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
    color: colorTokens.text,
    fontFamily: fontNames.medium,
    fontSize: textStyles.headline.fontSize,
  },
  focusedInput: {
    borderColor: colorTokens.text,
    outlineColor: colorTokens.text,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalidInput: { borderColor: colorTokens.error, outlineColor: colorTokens.error },
});
