import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { MAX_DISPLAY_FONT_SCALE } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import { MAX_CREATION_COUNT } from '@/domain/creation';

interface StudioHeaderProps {
  creationCount: number;
  onNewFigure: () => void;
}

export function StudioHeader({ creationCount, onNewFigure }: StudioHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="display" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {t('common.studio')}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {t('studio.creationCount', { creationCount, maxCount: MAX_CREATION_COUNT })}
        </AppText>
      </View>
      {creationCount > 0 && (
        <Button size="medium" icon="add" label={t('studio.newFigure')} onPress={onNewFigure} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  // Centres the title on the button.
  titles: { gap: spacing.xs, paddingTop: spacing.sm - 1 },
});
