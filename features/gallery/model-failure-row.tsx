import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { radii, spacing } from '@/constants/layout';

interface ModelFailureRowProps {
  onRetry: () => void;
}

/** A row, not a full notice: without its models, the Gallery still works with images. */
export function ModelFailureRow({ onRetry }: ModelFailureRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.row}>
      <AppText role="alert" variant="captionStrong" style={styles.message}>
        {t('gallery.modelsFailedTitle')}
      </AppText>
      <Button size="small" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.medium,
  },
  message: { flexGrow: 1, flexBasis: 96 },
});
