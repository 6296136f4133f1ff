import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { joinLabels } from '@/locales/join-labels';

import { PlaqueRow } from './plaque-row';
import { RoomProgress } from './room-progress';
import { isPending, usePlaqueWalk, type Plaque } from './use-plaque-walk';

export function RecognizedPlaqueCard({ plaque }: { plaque: Plaque }): ReactElement {
  useAnnouncement(joinLabels([plaque.title, plaque.resultText]));

  return (
    <Card style={styles.card}>
      <PlaqueRow plaque={plaque} />
    </Card>
  );
}

export function NextPlaqueCard(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'deviceCheck.walk' });
  const { nextRoom } = usePlaqueWalk();
  const nextPlaque = nextRoom?.plaques.find(isPending);

  return (
    <Card style={styles.card}>
      {nextRoom && nextPlaque ? (
        <>
          <AppText variant="overline" color="overline">
            {t('next')}
          </AppText>
          <PlaqueRow plaque={nextPlaque} />
          <RoomProgress room={nextRoom} />
        </>
      ) : (
        <AppText variant="label" color="success">
          {t('complete')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderWidth: 1, borderColor: colorTokens.border },
});
