import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/constants/layout';
import { joinLabels } from '@/locales/join-labels';

import { PlaqueRow } from './plaque-row';
import { usePlaqueWalk } from './use-plaque-walk';

/** Every plaque with its result, room by room, in as many columns as fit. */
export function PlaqueList(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'deviceCheck.walk' });
  const { rooms, plaques, recognizedCount } = usePlaqueWalk();
  const [isFiltered, setIsFiltered] = useState(false);
  const hasProblems = plaques.some(({ status }) => status !== 'recognized');
  const visibleRooms = rooms
    .map((room) => ({
      ...room,
      plaques: room.plaques.filter(
        ({ status }) => !(isFiltered && hasProblems && status === 'recognized'),
      ),
    }))
    .filter((room) => room.plaques.length > 0);

  return (
    <>
      <View style={styles.summary}>
        <AppText role="heading" variant="title">
          {t('progress', { recognizedCount, plaqueCount: plaques.length })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(hasProblems ? 'remedy' : 'complete')}
        </AppText>
      </View>
      {hasProblems && (
        <SwitchRow label={t('filter')} isChecked={isFiltered} onChange={setIsFiltered} />
      )}
      <View style={styles.rooms}>
        {visibleRooms.map((room) => (
          <Card key={room.id} style={styles.room}>
            <AppText role="heading" variant="headline">
              {joinLabels([room.label, room.name])}
            </AppText>
            {room.plaques.map((plaque) => (
              <PlaqueRow key={plaque.sculpture.id} plaque={plaque} />
            ))}
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  rooms: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  room: { flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: spacing.md, padding: spacing.lg },
});
