import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/layout';
import { joinLabels } from '@/locales/join-labels';
import type { ErrorLogEntry } from '@/services/error-log';

import { useFormats } from './use-formats';

const COLLAPSED_ENTRY_COUNT = 3;

interface ErrorLogCardProps {
  entries: readonly ErrorLogEntry[];
}

export function ErrorLogCard({ entries }: ErrorLogCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="headline">
        {t('deviceCheck.errorLog.title')}
      </AppText>
      {entries.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('deviceCheck.errorLog.empty')}
        </AppText>
      )}
      {visibleEntries.map(({ operation, message, loggedAt, occurrenceCount }) => (
        <View key={`${operation} ${message}`} accessible>
          <AppText variant="captionStrong">
            {joinLabels([
              operation,
              formatTimestamp(loggedAt),
              occurrenceCount > 1 ? `${occurrenceCount}×` : '',
            ])}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      ))}
      {visibleEntries.length < entries.length && (
        <Button
          variant="secondary"
          size="medium"
          label={t('deviceCheck.errorLog.showAll', { entryCount: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
