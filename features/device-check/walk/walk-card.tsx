import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { spacing } from '@/constants/layout';

import { RoomProgress } from './room-progress';
import { usePlaqueWalk } from './use-plaque-walk';

export function WalkCard(): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'deviceCheck.walk' });
  const { rooms, plaques, recognizedCount, nextRoom } = usePlaqueWalk();
  const plaqueCount = plaques.length;

  if (plaqueCount === 0) {
    return null;
  }
  const continueLabel = nextRoom?.id ? t('continueIn', { room: nextRoom.label }) : t('continue');

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="headline" style={styles.title}>
          {t('title')}
        </AppText>
        <AppText variant="title" aria-label={t('progress', { recognizedCount, plaqueCount })}>
          {recognizedCount}
          <AppText variant="callout" color="textSecondary">
            /{plaqueCount}
          </AppText>
        </AppText>
      </View>
      {recognizedCount === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('introduction')}
        </AppText>
      )}
      <View style={styles.rooms}>
        {rooms.map((room) => (
          <RoomProgress key={room.id} room={room} style={styles.room} />
        ))}
      </View>
      <Button
        icon="scan"
        label={recognizedCount === 0 ? t('start') : continueLabel}
        onPress={() => router.push('/settings/plaque-walk')}
      />
      {recognizedCount > 0 && (
        <Button
          variant="secondary"
          size="medium"
          icon="list"
          label={t('showList')}
          onPress={() => router.push('/settings/plaque-list')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  rooms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  // Six cells a row.
  room: { width: 95 },
});
