import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/ui/backdrop';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing } from '@/constants/layout';

interface ObjectStageProps {
  /** The stage's share of the screen's height. */
  heightRatio: number;
  onClose: () => void;
  children: ReactNode;
}

/** The lit panel at the top of an object's sheet, with the sheet's close button. */
export function ObjectStage({ heightRatio, onClose, children }: ObjectStageProps): ReactElement {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();

  return (
    <View style={[styles.stage, { height: Math.round(frame.height * heightRatio) }]}>
      <Backdrop variant="stage" />
      {children}
      <IconButton
        icon="close"
        variant="raised"
        label={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: 200, borderRadius: radii.large, overflow: 'hidden' },
  closeButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
