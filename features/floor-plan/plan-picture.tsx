import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssetId } from '@/domain/content';
import type { RoomProgress } from '@/domain/floor-plan';

import { PlanRoom } from './plan-room';
import type { PlanLayout } from './use-plan-layout';

interface PlanPictureProps {
  image: AssetId;
  layout: PlanLayout;
  rooms: RoomProgress[];
  selectedRoomId: string | null;
  onSelect: (roomId: string) => void;
  onStart: (roomId: string) => void;
  onImageError: (error: unknown) => void;
}

/** The museum's own picture of a floor, with the visitor's progress over each room. */
export function PlanPicture({
  image,
  layout: { width, height, isDetailed },
  rooms,
  selectedRoomId,
  onSelect,
  onStart,
  onImageError,
}: PlanPictureProps): ReactElement {
  return (
    <View style={[styles.picture, { width, height }]}>
      <Image
        testID="floor-plan-image"
        source={image}
        onError={({ error }) => onImageError(error)}
        style={StyleSheet.absoluteFill}
      />
      {rooms.map((progress) => {
        const { id, plan } = progress.room;
        return (
          plan && (
            <PlanRoom
              key={id}
              progress={progress}
              frame={{
                left: plan.x * width,
                top: plan.y * height,
                width: plan.width * width,
                height: plan.height * height,
              }}
              isDetailed={isDetailed}
              isSelected={id === selectedRoomId}
              onSelect={() => onSelect(id)}
              onStart={onStart}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
