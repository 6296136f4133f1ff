import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HintPicture } from '@/components/hint/hint-picture';
import { RoomChip } from '@/components/hint/room-chip';
import { WholeSculptureToggle } from '@/components/hint/whole-sculpture-toggle';
import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { SpokenText } from '@/components/spoken-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { radii, spacing } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useReadAloud } from '@/hooks/use-read-aloud';

/** Of the window's height. */
const PICTURE_HEIGHT_RATIOS = { portrait: 0.4, largeText: 0.28, landscape: 0.7 };
const MAX_PICTURE_HEIGHT = 420;

interface HintSheetProps {
  object: CollectibleObject;
  onOpenHintOrder: () => void;
  onOpenFloorPlan: () => void;
  onClose: () => void;
}

/** The whole hint, as on Home, with the ways to Hint Order and the floor plan. */
export function HintSheet({
  object,
  onOpenHintOrder,
  onOpenFloorPlan,
  onClose,
}: HintSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const portraitRatio = PICTURE_HEIGHT_RATIOS[hasLargeText ? 'largeText' : 'portrait'];
  const heightRatio = isLandscape ? PICTURE_HEIGHT_RATIOS.landscape : portraitRatio;
  const pictureHeight = Math.min(useSafeAreaFrame().height * heightRatio, MAX_PICTURE_HEIGHT);
  const { sculpture, roomName, lookFor, riddle } = useHint(object);
  const [isWholeSculptureShown, setIsWholeSculptureShown] = useState(false);
  useReadAloud([roomName, lookFor, riddle]);

  return (
    <ModalSheet onClose={onClose}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <HintPicture
          object={object}
          isWholeSculptureShown={isWholeSculptureShown}
          style={[styles.picture, { height: pictureHeight }, isLandscape && styles.landscapePane]}
        >
          <View style={styles.pictureControls}>
            <RoomChip roomId={sculpture.roomId} onPress={onOpenFloorPlan} />
            <ReadAloudToggle variant="overlay" style={styles.firstAction} />
            <IconButton
              variant="overlay"
              icon="swap-vertical"
              label={t('home.changeOrder')}
              onPress={onOpenHintOrder}
            />
          </View>
        </HintPicture>
        <View style={[styles.texts, isLandscape && styles.landscapePane]}>
          <SpokenText role="heading" variant="overline" color="overline">
            {lookFor}
          </SpokenText>
          <SpokenText variant={hasLargeText ? 'captionStrong' : 'title'}>{riddle}</SpokenText>
          <WholeSculptureToggle
            object={object}
            isWholeSculptureShown={isWholeSculptureShown}
            onToggle={() => setIsWholeSculptureShown(!isWholeSculptureShown)}
          />
          <Button icon="scan" label={t('hunt.keepSearching')} onPress={onClose} />
        </View>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  panes: { gap: spacing.lg },
  landscapePanes: { flexDirection: 'row', gap: spacing.xxl },
  landscapePane: { flex: 1 },
  picture: { borderRadius: radii.medium },
  pictureControls: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm },
  firstAction: { marginLeft: 'auto' },
  texts: { justifyContent: 'center', gap: spacing.xs },
});
