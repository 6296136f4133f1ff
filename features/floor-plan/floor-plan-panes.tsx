import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { getFloors, type Floor, type RoomProgress } from '@/domain/floor-plan';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLocalizeField } from '@/locales/use-language';

import { PlanPicture } from './plan-picture';
import { RoomCard } from './room-card';
import { RoomSheet } from './room-sheet';
import { usePlanLayout } from './use-plan-layout';

interface FloorPlanPanesProps {
  rooms: RoomProgress[];
  onStart: (roomId: string) => void;
}

/** The plan of one floor, and a list of the rooms whose details the plan cannot show. */
export function FloorPlanPanes({ rooms, onStart }: FloorPlanPanesProps): ReactElement {
  const { t } = useTranslation();
  const { content, logError } = useDependencies();
  const localizeField = useLocalizeField();
  const isLandscape = useIsLandscape();
  const { sidePadding } = useScreenLayout();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [floorImage, setFloorImage] = useState(
    rooms.find(({ nextObject }) => nextObject)?.room.plan?.image,
  );
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);

  const floors = hasImageFailed ? [] : getFloors(content.rooms);
  const floor = floors.find(({ image }) => image === floorImage) ?? floors.at(0);
  const planLayout = usePlanLayout(floor);
  const selectedRoom = rooms.find(({ room }) => room.id === selectedRoomId);
  const isOnFloor = ({ room }: RoomProgress): boolean => !!floor?.rooms.includes(room);
  const hasFloorList = isLandscape || !planLayout?.isDetailed;
  const listedRooms = rooms
    .filter((progress) => !floor || !progress.room.plan || (hasFloorList && isOnFloor(progress)))
    // Rooms with a locked object come first.
    .sort((first, second) => Math.sign(second.lockedCount) - Math.sign(first.lockedCount));
  const captionKey = getCaptionKey(rooms, selectedRoom, floor !== undefined && !isLandscape);

  // A floor has no name in the content, so its rooms identify it.
  function getFloorLabel({ rooms: floorRooms }: Floor): string {
    const labels = floorRooms.map((room) => localizeField(room, 'label'));
    return [...new Set([labels[0], labels.at(-1)])].join(' – ');
  }

  function selectFloor(index: string): void {
    setFloorImage(floors[Number(index)].image);
    setSelectedRoomId(null);
  }

  function handleImageError(error: unknown): void {
    logError('floorPlan.loadImage', error);
    setHasImageFailed(true);
    setSelectedRoomId(null);
  }

  const floorPicker = floor && floors.length > 1 && (
    <SegmentedControl
      label={t('floorPlan.floor')}
      options={floors.map((option, index) => ({
        value: String(index),
        label: getFloorLabel(option),
      }))}
      value={String(floors.indexOf(floor))}
      onChange={selectFloor}
    />
  );
  const picture = floor && planLayout && (
    <PlanPicture
      image={floor.image}
      layout={planLayout}
      rooms={rooms.filter(isOnFloor)}
      selectedRoomId={selectedRoomId}
      onSelect={setSelectedRoomId}
      onStart={onStart}
      onImageError={handleImageError}
    />
  );

  return (
    <View style={[styles.panes, sidePadding]}>
      {isLandscape && picture && (
        <View style={[styles.picturePane, { paddingBottom }]}>{picture}</View>
      )}
      <ScrollView
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {floorPicker}
        {!isLandscape && picture}
        <AppText variant="callout" color="textSecondary" align={isLandscape ? 'left' : 'center'}>
          {t(`floorPlan.captions.${captionKey}`)}
        </AppText>
        {listedRooms.map((progress) => (
          <RoomCard key={progress.room.id} progress={progress} onStart={onStart} />
        ))}
      </ScrollView>
      {selectedRoom && !planLayout?.isDetailed && (
        <RoomSheet
          progress={selectedRoom}
          onStart={onStart}
          onClose={() => setSelectedRoomId(null)}
        />
      )}
    </View>
  );
}

function getCaptionKey(
  rooms: RoomProgress[],
  selectedRoom: RoomProgress | undefined,
  isBelowPlan: boolean,
): 'allFound' | 'next' | 'nothingHidden' | 'tapRoom' | 'chooseRoom' {
  if (rooms.every(({ lockedCount }) => lockedCount === 0)) {
    return 'allFound';
  }
  if (selectedRoom?.nextObject) {
    return 'next';
  }
  if (selectedRoom?.lockedCount === 0) {
    return 'nothingHidden';
  }
  return isBelowPlan ? 'tapRoom' : 'chooseRoom';
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xxl },
  picturePane: { justifyContent: 'center' },
  scrollView: { flex: 1 },
  content: { gap: spacing.md },
});
