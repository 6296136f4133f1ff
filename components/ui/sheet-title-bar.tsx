import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface SheetTitleBarProps {
  title: string;
  onClose: () => void;
  onConfirm?: () => void;
}

export function SheetTitleBar({ title, onClose, onConfirm }: SheetTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const closeLabel = onConfirm ? t('common.cancel') : t('common.close');

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={closeLabel} onPress={onClose} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {onConfirm ? (
        <IconButton
          icon="checkmark"
          variant="primary"
          label={t('common.done')}
          onPress={onConfirm}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  // Centres the title, and collapses before a long title wraps.
  spacer: { width: sizes.touchTarget, flexShrink: 10_000 },
});
