import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigate-back';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { sizes, spacing } from '@/constants/layout';
import { useProgressSummary } from '@/hooks/use-progress-summary';

interface HuntHeaderProps {
  onOpenKeypad: () => void;
}

export function HuntHeader({ onOpenKeypad }: HuntHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { foundCount } = useProgressSummary();

  return (
    <View style={styles.header}>
      <IconButton variant="overlay" icon="close" label={t('common.close')} onPress={navigateBack} />
      <Badge
        variant="overlay"
        icon="sparkles"
        iconColor="goldLight"
        label={t('common.foundCount', { foundCount })}
        style={styles.count}
      />
      <IconButton
        variant="overlay"
        icon="keypad"
        label={t('hunt.plaqueCode.open')}
        onPress={onOpenKeypad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  count: { flexShrink: 1, minHeight: sizes.smallButton },
});
