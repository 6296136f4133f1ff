import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';

/** A hint in a right-hand corner of a `FigureViewer`. Omitted where large text would cover it. */
export function TurnHint({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const { t } = useTranslation();

  return useHasLargeText() ? null : (
    <View aria-hidden style={[styles.hint, { [edge]: spacing.sm }]}>
      <Badge variant="raised" icon="sync" label={t('gallery.dragToTurn')} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', right: spacing.sm, pointerEvents: 'none' },
});
