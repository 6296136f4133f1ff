import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { navigateBack } from '@/components/navigate-back';
import { usePictureInsets } from '@/components/sculpture/photo-page';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/layout';

/** Positioned in the top left corner of a `PhotoPage`'s picture. */
export function PictureBackButton(): ReactElement {
  const { t } = useTranslation();
  const insets = usePictureInsets();

  return (
    <IconButton
      variant="overlay"
      icon="chevron-back"
      label={t('common.back')}
      onPress={navigateBack}
      style={[styles.button, { top: insets.top + spacing.sm, left: insets.left + spacing.md }]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
