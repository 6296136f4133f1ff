import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { HintPicture } from '@/components/hint/hint-picture';
import { RoomChip } from '@/components/hint/room-chip';
import { WholeSculptureToggle } from '@/components/hint/whole-sculpture-toggle';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { sizes, spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useReadAloud } from '@/hooks/use-read-aloud';

import { ObjectSheet } from './object-sheet';

interface LockedObjectSheetProps {
  object: CollectibleObject;
  onClose: () => void;
}

/** Says where to look for `object` without naming it. */
export function LockedObjectSheet({ object, onClose }: LockedObjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sculpture, roomName, lookFor, riddle } = useHint(object);
  const moveHint = usePreferencesStore((state) => state.moveHint);
  const isNext = useProgressSummary().nextObject === object;
  const [isWholeSculptureShown, setIsWholeSculptureShown] = useState(false);
  const hasLargeText = useHasLargeText();
  useReadAloud([lookFor, riddle, roomName]);

  function moveHintToFront(): void {
    moveHint(object.id, 0);
    playTickHaptic();
    announceMessage(t('gallery.isNext'));
  }

  function openHunt(): void {
    onClose();
    router.navigate('/hunt');
  }

  const picture = (
    <HintPicture
      object={object}
      isWholeSculptureShown={isWholeSculptureShown}
      style={styles.picture}
    >
      <View style={styles.room}>
        <RoomChip roomId={sculpture.roomId} />
      </View>
    </HintPicture>
  );

  return (
    <ObjectSheet picture={picture} onClose={onClose}>
      <View style={styles.hint}>
        <AppText variant="overline" color="overline">
          {t(isNext ? 'gallery.isNext' : 'gallery.lockedTitle')}
        </AppText>
        <SpokenText role="heading" variant={hasLargeText ? 'label' : 'title'}>
          {lookFor}
        </SpokenText>
        <SpokenText variant={hasLargeText ? 'caption' : 'body'}>{riddle}</SpokenText>
        <WholeSculptureToggle
          object={object}
          isWholeSculptureShown={isWholeSculptureShown}
          onToggle={() => setIsWholeSculptureShown(!isWholeSculptureShown)}
        />
      </View>
      {isNext ? (
        <Button icon="scan" label={t('home.startScanning')} onPress={openHunt} />
      ) : (
        <Button
          variant="gold"
          icon="arrow-up"
          label={t('hintOrder.moveToFront')}
          onPress={moveHintToFront}
        />
      )}
    </ObjectSheet>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  room: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: sizes.touchTarget + spacing.md,
  },
  hint: { gap: spacing.xs },
});
