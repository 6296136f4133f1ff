import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '@/components/illustration';
import { Notice } from '@/components/notice-card';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { radii, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useOpenWorkshop } from '@/hooks/use-open-workshop';

const MAX_TEXT_WIDTH = 272;

export function EmptyStudio(): ReactElement {
  const { t } = useTranslation();
  const openWorkshop = useOpenWorkshop();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={[styles.panel, isLandscape && styles.landscapePanel]}>
      <Backdrop variant="stage" />
      {!hasLargeText && (
        <Illustration
          name="emptyStudio"
          style={isLandscape ? styles.landscapeImage : styles.portraitImage}
        />
      )}
      <View
        style={[
          styles.notice,
          isLandscape && styles.landscapeNotice,
          { maxWidth: MAX_TEXT_WIDTH * fontScale },
        ]}
      >
        <Notice title={t('studio.emptyTitle')} message={t('studio.emptyMessage')}>
          <Button
            icon="add"
            label={t('studio.newFigure')}
            onPress={() => openWorkshop({ new: '1' })}
          />
        </Notice>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.large,
    overflow: 'hidden',
  },
  landscapePanel: { flexDirection: 'row' },
  // Takes only the free height, so that the button stays above the navigation bar.
  portraitImage: { flexGrow: 1, flexBasis: 96, maxHeight: 360 },
  landscapeImage: { width: '34%' },
  landscapeNotice: { flex: 1, minWidth: '60%' },
  notice: { alignSelf: 'center', width: '100%' },
});
