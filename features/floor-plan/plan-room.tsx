import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { canStartInRoom, type RoomProgress } from '@/domain/floor-plan';
import { useLocalizeField } from '@/locales/use-language';

import {
  NextHintMarker,
  RoomObjects,
  RoomTitle,
  StartButton,
  useRoomDescription,
} from './room-details';

/** Fractions of a room's shorter side. `wallInset` keeps the walls of the picture visible. */
const SIDE_RATIOS = { wallInset: 0.035, cornerRadius: 0.07, padding: 0.055, disc: 0.255 };
/** A side outside this range counts as the nearer limit. */
const SIDE_RANGE = { min: 115, max: 260 };
/** A room's rectangle does not grow with the text. The list repeats it at full size. */
const MAX_COMPACT_FONT_SCALE = 1.3;

interface PlanRoomProps {
  progress: RoomProgress;
  frame: { left: number; top: number; width: number; height: number };
  isDetailed: boolean;
  isSelected: boolean;
  onSelect: () => void;
  onStart: (roomId: string) => void;
}

export function PlanRoom({
  progress,
  frame,
  isDetailed,
  isSelected,
  onSelect,
  onStart,
}: PlanRoomProps): ReactElement {
  const description = useRoomDescription(progress);
  const { nextObject } = progress;
  const hasStartButton = isDetailed && isSelected && canStartInRoom(progress);
  const side = clamp(Math.min(frame.width, frame.height), SIDE_RANGE.min, SIDE_RANGE.max);
  const wallInset = side * SIDE_RATIOS.wallInset;
  const padding = side * SIDE_RATIOS.padding;
  const discSize = side * SIDE_RATIOS.disc;

  return (
    <View style={[styles.frame, frame]}>
      <Touchable
        label={description}
        aria-selected={isSelected}
        onPress={onSelect}
        style={[styles.target, { padding: wallInset }]}
      >
        <View
          style={[
            styles.surface,
            { borderRadius: side * SIDE_RATIOS.cornerRadius },
            isSelected && styles.selectedSurface,
          ]}
        >
          {nextObject && <GradientFill name="gold" />}
          {isDetailed ? (
            <View style={[styles.details, { padding }]}>
              <RoomTitle progress={progress} maxLineCount={1} />
              {nextObject && <NextHintMarker object={nextObject} discSize={discSize} />}
              {!nextObject && !hasStartButton && (
                <RoomObjects progress={progress} discSize={discSize} />
              )}
            </View>
          ) : (
            <CompactRoomLabel progress={progress} />
          )}
        </View>
      </Touchable>
      {hasStartButton && (
        <StartButton
          room={progress.room}
          size="small"
          onStart={onStart}
          style={[styles.startButton, { margin: wallInset, paddingHorizontal: wallInset }]}
        />
      )}
    </View>
  );
}

function CompactRoomLabel({ progress }: { progress: RoomProgress }): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { room, foundObjects, lockedCount, nextObject } = progress;
  const objectCount = foundObjects.length + lockedCount;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <View style={styles.compactLabel}>
      <AppText variant="captionStrong" {...textProps}>
        {localizeField(room, 'label')}
      </AppText>
      {objectCount > 0 && (
        <View style={styles.compactCount}>
          {nextObject && <Icon name="location" size={14} />}
          {lockedCount === 0 && <Icon name="checkmark-circle" size={14} color="success" />}
          <AppText variant="caption" {...textProps}>
            {t('floorPlan.shortCount', { foundCount: foundObjects.length, objectCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  target: { width: '100%', height: '100%' },
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.pictureWash },
  selectedSurface: {
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colorTokens.text,
  },
  details: { flex: 1, justifyContent: 'space-between' },
  compactLabel: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  compactCount: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  startButton: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
