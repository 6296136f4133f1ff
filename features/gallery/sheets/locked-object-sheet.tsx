import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';
import { useProgressSummary } from '@/context/use-progress-summary';
import { getById, type CollectibleObject } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

import { ObjectStage } from './object-stage';
import { SculptureCard } from './sculpture-card';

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
      <ObjectStage heightRatio={0.2} onClose={onClose}>
        <Image
          source={object.silhouette}
          tintColor={colorTokens.text}
          contentFit="contain"
          style={styles.silhouette}
        />
      </ObjectStage>
      <View style={styles.hint}>
        <AppText role="heading" variant="title">
          {t(isNext ? 'gallery.isNext' : 'gallery.lockedTitle')}
        </AppText>
        <AppText>{localizeField(object, 'hint')}</AppText>
      </View>
      <SculptureCard
        photo={sculpture.photo}
        overline={t('gallery.lookFor')}
        title={localizeField(object, 'clue')}
        details={[localizeField(sculpture, 'room')]}
      />
      {isNext ? (
        <Button icon="scan" label={t('home.startScanning')} onPress={openHunt} />
      ) : (
        <Button variant="gold" icon="arrow-up" label={t('gallery.makeNext')} onPress={makeNext} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  silhouette: { flex: 1, margin: spacing.lg },
  hint: { gap: spacing.xs },
});
