import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintThumbnail } from '@/components/hint/hint-picture';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject, Room } from '@/domain/content';
import type { RoomProgress } from '@/domain/floor-plan';
import { useRoomName } from '@/hooks/use-room-name';
import { useLocalizeField } from '@/locales/use-language';

const DEFAULT_DISC_SIZE = 38;
const THUMBNAIL_SIZE_FACTOR = 1.25;

interface RoomProps {
  progress: RoomProgress;
}

interface DiscSizeProps {
  discSize?: number;
}

export function useRoomCountText({ foundObjects, lockedCount }: RoomProgress): string {
  const { t } = useTranslation();
  const objectCount = foundObjects.length + lockedCount;
  return objectCount === 0
    ? t('floorPlan.noObjects')
    : t('floorPlan.count', { foundCount: foundObjects.length, objectCount });
}

/** A room's name and progress, for screen readers. */
export function useRoomDescription(progress: RoomProgress): string {
  const { t } = useTranslation();
  const texts = [useRoomName(progress.room.id), useRoomCountText(progress)];
  return [...texts, ...(progress.nextObject ? [t('floorPlan.nextHint')] : [])].join(', ');
}

export function RoomTitle({
  progress,
  maxLineCount,
}: RoomProps & { maxLineCount?: number }): ReactElement {
  const localizeField = useLocalizeField();
  const countText = useRoomCountText(progress);
  const label = localizeField(progress.room, 'label');
  const name = localizeField(progress.room, 'name');
  const isComplete = progress.lockedCount === 0 && progress.foundObjects.length > 0;

  return (
    <View>
      {name !== '' && (
        <AppText variant="overline" numberOfLines={maxLineCount}>
          {label}
        </AppText>
      )}
      <AppText
        variant="headline"
        numberOfLines={maxLineCount}
        adjustsFontSizeToFit={maxLineCount !== undefined}
      >
        {name || label}
      </AppText>
      <View style={styles.countRow}>
        {isComplete && <Icon name="checkmark-circle" size={15} color="success" />}
        <AppText variant="caption" numberOfLines={maxLineCount} style={styles.text}>
          {countText}
        </AppText>
      </View>
    </View>
  );
}

/** One disc for each object of the room. The discs overlap when the row is too narrow. */
export function RoomObjects({
  progress: { foundObjects, lockedCount },
  discSize = DEFAULT_DISC_SIZE,
}: RoomProps & DiscSizeProps): ReactElement {
  const images = [
    ...foundObjects.map(({ image }) => image),
    ...Array<null>(lockedCount).fill(null),
  ];
  const slotStyle = { width: discSize + spacing.xs, flexShrink: 1 };
  const discStyle = [styles.disc, { width: discSize, height: discSize }];

  return (
    <View aria-hidden style={styles.objects}>
      {images.map((image, index) => (
        <View key={index} style={index < images.length - 1 && slotStyle}>
          <View style={[discStyle, image === null && styles.lockedDisc]}>
            {image === null ? (
              <Icon name="help" size={discSize / 2} color="textSecondary" />
            ) : (
              <Image source={image} contentFit="contain" style={styles.objectImage} />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

export function NextHintMarker({
  object,
  discSize = DEFAULT_DISC_SIZE,
}: { object: CollectibleObject } & DiscSizeProps): ReactElement {
  const { t } = useTranslation();
  const size = discSize * THUMBNAIL_SIZE_FACTOR;

  return (
    <View style={styles.nextHint}>
      <HintThumbnail object={object} style={[styles.thumbnail, { width: size, height: size }]} />
      <AppText variant="captionStrong" style={styles.text}>
        {t('floorPlan.nextHint')}
      </AppText>
    </View>
  );
}

interface StartButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
> {
  room: Room;
  onStart: (roomId: string) => void;
}

export function StartButton({ room, onStart, ...buttonProps }: StartButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Button
      icon="footsteps"
      label={t('floorPlan.startHere')}
      aria-label={t('floorPlan.startHereLabel', { roomName: useRoomName(room.id) })}
      onPress={() => onStart(room.id)}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: 2 },
  objects: { flexDirection: 'row', maxWidth: '100%' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colorTokens.gold,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.card,
  },
  lockedDisc: { borderStyle: 'dashed', borderColor: colorTokens.silhouette },
  objectImage: { width: '78%', height: '78%' },
  nextHint: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  thumbnail: { borderWidth: 2, borderColor: colorTokens.card, borderRadius: radii.pill },
});
