import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/layout';
import { useRoomName } from '@/hooks/use-room-name';

interface RoomChipProps {
  roomId: string | null;
  /** Replaces the navigation, where the floor plan is not opened as a route. */
  onPress?: () => void;
}

/** Names a room over a picture and opens the floor plan. Absent when `roomId` is null. */
export function RoomChip({ roomId, onPress }: RoomChipProps): ReactElement | null {
  const { t } = useTranslation();
  const roomName = useRoomName(roomId);

  if (roomName === '') {
    return null;
  }
  return (
    <Touchable
      label={roomName}
      accessibilityHint={t('home.opensFloorPlan')}
      onPress={onPress ?? (() => router.navigate('/floor-plan'))}
      style={styles.target}
    >
      <Badge
        variant="overlay"
        icon="location"
        iconColor="goldLight"
        label={roomName}
        style={styles.chip}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  chip: { minHeight: sizes.smallButton },
});
