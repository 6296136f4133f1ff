import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { IconButton } from '@/components/ui/icon-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { radii, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';

/** In portrait, relative to the screen's height. */
const PICTURE_HEIGHT_RATIOS = { regular: 0.36, largeText: 0.28 };

interface ObjectSheetProps {
  /** Fills a panel with the stage backdrop. */
  picture: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a picture above its text in portrait, and beside it in landscape. */
export function ObjectSheet({ picture, onClose, children }: ObjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const heightRatio = PICTURE_HEIGHT_RATIOS[useHasLargeText() ? 'largeText' : 'regular'];
  const height = Math.round(useSafeAreaFrame().height * heightRatio);

  return (
    <ModalSheet onClose={onClose}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={[styles.picture, isLandscape ? styles.landscapePicture : { height }]}>
          <Backdrop variant="stage" />
          {picture}
          <IconButton
            icon="close"
            variant="raised"
            label={t('common.close')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <View style={[styles.texts, isLandscape && styles.landscapeTexts]}>{children}</View>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  panes: { gap: spacing.lg },
  landscapePanes: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
  picture: { borderRadius: radii.large, overflow: 'hidden' },
  landscapePicture: { width: '44%', aspectRatio: 1 },
  closeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  texts: { gap: spacing.md },
  landscapeTexts: { flex: 1, alignSelf: 'center' },
});
