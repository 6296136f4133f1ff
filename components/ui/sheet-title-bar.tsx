import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface SheetTitleBarProps {
  title: string;
  onClose: () => void;
  onConfirm?: () => void;
}

export function SheetTitleBar({ title, onClose, onConfirm }: SheetTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const closeLabel = onConfirm ? t('common.cancel') : t('common.close');

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      <AppText
        role="heading"
        variant="title"
        align={hasLargeText ? 'left' : 'center'}
        style={styles.title}
      >
        {title}
      </AppText>
      {onConfirm && (
        <IconButton
          icon="checkmark"
          variant="primary"
          label={t('common.done')}
          onPress={onConfirm}
        />
      )}
      {!onConfirm && !hasLargeText && <View style={styles.spacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // Centres the title. Large text needs the width instead.
  spacer: { width: sizes.touchTarget },
});
