import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { StatusBanner } from '@/features/gallery/status-banner';
import { useLocalizeField } from '@/locales/use-language';

/** The album's list header: its empty state, and the link to the artist's page. */
export function AlbumIntroduction(): ReactElement {
  const { t } = useTranslation();
  const { museum } = useContent();
  const artistName = useLocalizeField()(museum, 'artistName');
  const isEmpty = useProgressStore((state) => Object.keys(state.seenSculptures).length === 0);

  return (
    <>
      {isEmpty && (
        <StatusBanner
          icon="images-outline"
          message={t('album.empty')}
          action={{ label: t('album.scan'), onPress: () => router.navigate('/hunt') }}
        />
      )}
      {artistName !== '' && (
        <Touchable
          label={`${t('album.meetArtist')}: ${artistName}`}
          onPress={() => router.navigate('/artist')}
        >
          <Card style={styles.card}>
            {museum.artistPhoto !== null && (
              <Image source={museum.artistPhoto} style={styles.photo} />
            )}
            <View style={styles.texts}>
              <AppText variant="label">{t('album.meetArtist')}</AppText>
              <AppText variant="caption" color="textSecondary">
                {artistName}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Card>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.medium,
  },
  photo: { width: sizes.iconButton, height: sizes.iconButton, borderRadius: radii.small },
  texts: { flex: 1, paddingHorizontal: spacing.md },
});
