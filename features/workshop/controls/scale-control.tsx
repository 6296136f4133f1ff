import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { announceMessage } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { radii } from '@/constants/layout';
import { useEditorStores, useWorkshopStore } from '@/features/workshop/workshop-context';
import { getSelectedPart, type WorkshopState } from '@/store/workshop/workshop-store';

import { useRefusalToast } from './use-refusal-toast';

function getRoundedScale(state: WorkshopState): number | undefined {
  const part = getSelectedPart(state);
  return part && Number(part.scale.toPrecision(2));
}

/** Shown while a part is selected. */
export function ScaleControl(): ReactElement | null {
  const { t } = useTranslation();
  const { workshopStore } = useEditorStores();
  const scale = useWorkshopStore(getRoundedScale);
  const showRefusal = useRefusalToast();

  function stepScale(stepCount: number): void {
    const refusal = workshopStore.getState().scaleSelectedPart(stepCount);
    showRefusal(refusal);
    if (!refusal) {
      announceMessage(t('workshop.scale', { scale: getRoundedScale(workshopStore.getState()) }));
    }
  }

  if (scale === undefined) {
    return null;
  }
  return (
    <Card style={styles.control}>
      <IconButton
        variant="plain"
        icon="add"
        label={t('workshop.enlarge')}
        onPress={() => stepScale(1)}
      />
      <AppText variant="small">{t('workshop.scale', { scale })}</AppText>
      <IconButton
        variant="plain"
        icon="remove"
        label={t('workshop.shrink')}
        onPress={() => stepScale(-1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', borderRadius: radii.pill },
});
