import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';

import { NextVisitorButton } from './next-visitor-button';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="wordmark" maxFontSizeMultiplier={1} style={styles.wordmark}>
        {t('common.appName')}
      </AppText>
      <NextVisitorButton />
      <ReadAloudToggle />
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { flex: 1, paddingLeft: 2, top: 4 },
});
