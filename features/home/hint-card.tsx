import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExtendedPhoto } from '@/components/extended-photo';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

import { useIsCompactLayout } from './use-is-compact-layout';

interface HintCardProps {
  object: CollectibleObject;
}

export function HintCard({ object }: HintCardProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const isCompact = useIsCompactLayout();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const room = localizeField(sculpture, 'room');
  const clue = localizeField(object, 'clue');

  return (
    <Card style={styles.card}>
      <View style={[styles.hint, isCompact && styles.compactHint]}>
        <View
          style={[styles.photoFrame, isCompact ? styles.compactPhotoFrame : styles.widePhotoFrame]}
        >
          <ExtendedPhoto
            source={sculpture.photo}
            label={localizeField(sculpture, 'altText') || clue}
          />
          {room !== '' && !isCompact && <Badge variant="overlay" icon="location" label={room} />}
          <View style={[styles.silhouetteTile, isCompact && styles.compactSilhouetteTile]}>
            <Image
              source={object.silhouette}
              tintColor={colorTokens.text}
              style={styles.silhouette}
            />
          </View>
        </View>
        <View style={[styles.texts, isCompact && styles.compactTexts]}>
          <AppText variant="overline" color="overline">
            {room !== '' && isCompact ? `${room} · ${clue}` : t('home.lookFor', { clue })}
          </AppText>
          <AppText variant={isCompact ? 'label' : 'headline'}>
            {localizeField(object, 'hint')}
          </AppText>
        </View>
      </View>
      <Button
        icon="scan"
        size={isCompact ? 'medium' : 'large'}
        label={t('home.startScanning')}
        onPress={() => router.navigate('/hunt')}
        style={isCompact ? styles.compactButton : styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  hint: { flexGrow: 1 },
  compactHint: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  photoFrame: { alignItems: 'flex-start', overflow: 'hidden', backgroundColor: colorTokens.tile },
  widePhotoFrame: {
    flexGrow: 1,
    minHeight: 160,
    padding: spacing.md,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  compactPhotoFrame: {
    width: '40%',
    aspectRatio: 4 / 5,
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radii.large - spacing.sm,
  },
  silhouetteTile: {
    width: 68,
    aspectRatio: 1,
    marginTop: 'auto',
    padding: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.card,
  },
  compactSilhouetteTile: { width: 38, padding: spacing.xs, borderRadius: radii.small },
  silhouette: { flex: 1 },
  texts: { gap: spacing.xs, padding: spacing.lg },
  compactTexts: { flex: 1, justifyContent: 'center', padding: 0 },
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  compactButton: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
});
