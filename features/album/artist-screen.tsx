import { Image } from 'expo-image';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PageParagraph, PageTitle } from '@/components/sculpture/page-text';
import { PhotoPage, usePictureInsets } from '@/components/sculpture/photo-page';
import { StatusBarShade } from '@/components/sculpture/sculpture-photo';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';

import { PictureBackButton } from './picture-back-button';
import { ShapeList } from './shape-list';

/** A portrait is cropped to fill its pane, and keeps the face. */
const CROP_POSITION = { top: '33%', left: '50%' } as const;

export function ArtistScreen(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const insets = usePictureInsets();
  const { museum, objects, sculptures } = useContent();
  const name = localizeField(museum, 'artistName');
  const paragraphs = localizeField(museum, 'artistAbout')
    .split('\n')
    .filter((paragraph) => paragraph.trim() !== '');
  useReadAloud([name, ...paragraphs]);

  if (name === '') {
    return <Redirect href="/gallery?section=sculptures" />;
  }
  const picture = (
    <>
      {/* Without a portrait, the first sculpture's photo is the fallback. */}
      <Image
        source={museum.artistPhoto ?? sculptures[0].photo}
        contentPosition={CROP_POSITION}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarShade height={insets.top} />
      <PictureBackButton />
    </>
  );

  return (
    <PhotoPage picture={picture}>
      <View style={styles.titles}>
        <AppText variant="overline" color="overline">
          {t('album.meetArtist')}
        </AppText>
        <PageTitle>{name}</PageTitle>
      </View>
      {paragraphs.map((paragraph, index) => (
        <PageParagraph key={index}>{paragraph}</PageParagraph>
      ))}
      <ShapeList title={t('album.artistShapes')} objects={objects} />
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs / 2 },
});
