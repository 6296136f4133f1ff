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
      <View style={styles.confirmSlot}>
        {onConfirm && (
          <IconButton
            icon="checkmark"
            variant="primary"
            label={t('common.done')}
            onPress={onConfirm}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  confirmSlot: { width: sizes.touchTarget },
});
