import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';
import { getById, type CollectibleObject } from '@/domain/content';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useLocalizeField } from '@/locales/use-language';

import { ObjectStage } from './object-stage';

interface LockedObjectSheetProps {
  object: CollectibleObject;
  onClose: () => void;
}

/** Says where to look for `object` without naming it. */
export function LockedObjectSheet({ object, onClose }: LockedObjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const moveHint = usePreferencesStore((state) => state.moveHint);
  const isNext = useProgressSummary().nextObject === object;
  const clue = localizeField(object, 'clue');
  const room = localizeField(sculpture, 'room');

  function makeNext(): void {
    moveHint(object.id, 0);
    playTickHaptic();
    announceMessage(t('gallery.isNext'));
  }

  function openHunt(): void {
    onClose();
    router.navigate('/hunt');
  }

  return (
    <ModalSheet onClose={onClose}>
      <ObjectStage heightRatio={0.28} onClose={onClose}>
        <View style={styles.pictures}>
          <View style={styles.silhouetteFrame}>
            <Image
              source={object.silhouette}
              tintColor={colorTokens.text}
              contentFit="contain"
              style={styles.silhouette}
            />
          </View>
          <Image
            source={sculpture.photo}
            accessible
            accessibilityLabel={localizeField(sculpture, 'altText') || clue}
            style={styles.photo}
          />
        </View>
        {room !== '' && <Badge variant="raised" icon="location" label={room} style={styles.room} />}
      </ObjectStage>
      <View style={styles.hint}>
        <AppText variant="overline" color="overline">
          {t(isNext ? 'gallery.isNext' : 'gallery.lockedTitle')}
        </AppText>
        <AppText role="heading" variant="title">
          {t('home.lookFor', { clue })}
        </AppText>
        <AppText>{localizeField(object, 'hint')}</AppText>
      </View>
      {isNext ? (
        <Button icon="scan" label={t('home.startScanning')} onPress={openHunt} />
      ) : (
        <Button variant="gold" icon="arrow-up" label={t('hintOrder.makeNext')} onPress={makeNext} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 1, flexDirection: 'row' },
  silhouetteFrame: { flex: 1, paddingHorizontal: spacing.xxl, paddingVertical: spacing.section },
  silhouette: { flex: 1 },
  photo: { width: '50%' },
  room: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, maxWidth: '90%' },
  hint: { gap: spacing.xs },
});
