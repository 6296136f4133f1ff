import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '@/components/ui/gradient-fill';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { canStartInRoom, type RoomProgress } from '@/domain/floor-plan';

import {
  NextHintMarker,
  RoomObjects,
  RoomTitle,
  StartButton,
  useRoomDescription,
} from './room-details';

interface RoomCardProps {
  progress: RoomProgress;
  onStart: (roomId: string) => void;
}

export function RoomCard({ progress, onStart }: RoomCardProps): ReactElement {
  const description = useRoomDescription(progress);
  const { room, nextObject, lockedCount } = progress;

  return (
    <View style={styles.card}>
      {nextObject && <GradientFill name="gold" />}
      <View accessible aria-label={description} style={styles.title}>
        <RoomTitle progress={progress} />
      </View>
      {nextObject && <NextHintMarker object={nextObject} />}
      {lockedCount === 0 && <RoomObjects progress={progress} />}
      {canStartInRoom(progress) && (
        <StartButton room={room} variant="secondary" size="small" onStart={onStart} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colorTokens.border,
    borderRadius: radii.medium,
    overflow: 'hidden',
    backgroundColor: colorTokens.card,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
});
