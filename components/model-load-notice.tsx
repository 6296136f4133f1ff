import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { NoticeCard } from './notice-card';
import { Button } from './ui/button';

interface ModelLoadNoticeProps {
  state: { status: 'loading' } | { status: 'failed'; retry: () => void };
}

/** Fills the area of a canvas while its models load, or after they failed to load. */
export function ModelLoadNotice({ state }: ModelLoadNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      nestedScrollEnabled
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      {state.status === 'loading' ? (
        <ActivityIndicator
          aria-label={t('gallery.modelsLoading')}
          size="large"
          color={colorTokens.inputBorder}
        />
      ) : (
        <NoticeCard
          title={t('gallery.modelsFailedTitle')}
          message={t('gallery.modelsFailedMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={state.retry} />
        </NoticeCard>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
