import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

interface HintCardProps {
  object: CollectibleObject;
}

export function HintCard({ object }: HintCardProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const room = localizeField(sculpture, 'room');

  return (
    <Card style={styles.card}>
      <View style={styles.photoFrame}>
        <Image source={sculpture.photo} blurRadius={40} style={StyleSheet.absoluteFill} />
        <Image
          source={sculpture.photo}
          accessible
          accessibilityLabel={localizeField(sculpture, 'altText') || localizeField(object, 'clue')}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {room !== '' && <Badge variant="overlay" icon="location" label={room} />}
        <View style={styles.silhouetteTile}>
          <Image
            source={object.silhouette}
            tintColor={colorTokens.text}
            style={styles.silhouette}
          />
        </View>
      </View>
      <View style={styles.body}>
        <AppText variant="overline" color="overline">
          {t('home.lookFor', { clue: localizeField(object, 'clue') })}
        </AppText>
        <AppText variant="headline">{localizeField(object, 'hint')}</AppText>
        <Button
          icon="scan"
          label={t('home.startScanning')}
          onPress={() => router.navigate('/hunt')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photoFrame: {
    flexGrow: 1,
    alignItems: 'flex-start',
    minHeight: 180,
    padding: spacing.md,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    overflow: 'hidden',
    backgroundColor: colorTokens.tile,
  },
  silhouetteTile: {
    marginTop: 'auto',
    padding: spacing.sm,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.card,
  },
  silhouette: { width: 52, height: 52 },
  body: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.sm },
});
