import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/layout';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Icon name="shield-checkmark" color="success" />
      <View style={styles.texts}>
        <AppText variant="label">{t('settings.privacyTitle')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('settings.privacyNote')}
        </AppText>
        {Platform.OS === 'android' && (
          <AppText selectable dataDetectorType="link" variant="caption" color="textSecondary">
            {t('settings.arCoreNotice')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
