import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { spacing } from '@/constants/layout';
import { canStartInRoom, type RoomProgress } from '@/domain/floor-plan';
import { useRoomName } from '@/hooks/use-room-name';

import { NextHintMarker, RoomObjects, StartButton, useRoomCountText } from './room-details';

const DISC_SIZE = 60;

interface RoomSheetProps {
  progress: RoomProgress;
  onStart: (roomId: string) => void;
  onClose: () => void;
}

/** The details of a room that is too small on the plan to hold them. */
export function RoomSheet({ progress, onStart, onClose }: RoomSheetProps): ReactElement {
  const { room, nextObject } = progress;
  const roomName = useRoomName(room.id);
  const countText = useRoomCountText(progress);

  function startInRoom(): void {
    onStart(room.id);
    onClose();
  }

  return (
    <ModalSheet onClose={onClose}>
      <SheetTitleBar title={roomName} onClose={onClose} />
      <View style={styles.details}>
        {nextObject ? (
          <NextHintMarker object={nextObject} discSize={DISC_SIZE} />
        ) : (
          <RoomObjects progress={progress} discSize={DISC_SIZE} />
        )}
        <AppText variant="callout" color="textSecondary">
          {countText}
        </AppText>
      </View>
      {canStartInRoom(progress) && <StartButton room={room} onStart={startInRoom} />}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: spacing.sm },
});
