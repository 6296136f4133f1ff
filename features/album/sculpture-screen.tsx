import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { NoticeScreen } from '@/components/notice-screen';
import { PageParagraph } from '@/components/sculpture/page-text';
import { PhotoPage, usePictureInsets } from '@/components/sculpture/photo-page';
import { QuizSheet } from '@/components/sculpture/quiz-sheet';
import { SculpturePhoto } from '@/components/sculpture/sculpture-photo';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { useGuardedPress } from '@/components/ui/double-tap-guard';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { findById, getById, type Sculpture } from '@/domain/content';
import { getSculptureFacts } from '@/domain/sculpture-facts';
import { useHiddenObject } from '@/hooks/use-hidden-object';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLocalizeField } from '@/locales/use-language';

import { MuseumLabel } from './museum-label';
import { PhotoViewer } from './photo-viewer';
import { PictureBackButton } from './picture-back-button';
import { ShapeList } from './shape-list';

interface SculptureScreenProps {
  sculptureId: string;
}

export function SculptureScreen({ sculptureId }: SculptureScreenProps): ReactElement {
  const { t } = useTranslation();
  const sculpture = findById(useContent().sculptures, sculptureId);
  const seenSculpture = useProgressStore((state) => state.seenSculptures[sculptureId]);

  if (sculpture && seenSculpture) {
    return <SculpturePage sculpture={sculpture} isFavorite={seenSculpture.favoritedAt !== null} />;
  }
  return (
    <NoticeScreen icon="images-outline" title={t('album.unseenTitle')} message={t('album.empty')}>
      <Button
        label={t('album.open')}
        onPress={() => router.dismissTo('/gallery?section=sculptures')}
      />
    </NoticeScreen>
  );
}

interface SculpturePageProps {
  sculpture: Sculpture;
  isFavorite: boolean;
}

function SculpturePage({ sculpture, isFavorite }: SculpturePageProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const localizeField = useLocalizeField();
  const insets = usePictureInsets();
  const { isTablet } = useScreenLayout();
  const hiddenObject = useHiddenObject(sculpture);
  const [openLayer, setOpenLayer] = useState<'photo' | 'quiz' | null>(null);
  const quiz = findById(content.quizzes, sculpture.quizId);
  const shapes = sculpture.shapeIds.map((id) => getById(content.objects, id));
  const paragraphs = getSculptureFacts(content, sculpture).map((fact) =>
    localizeField(fact, 'text'),
  );
  useReadAloud([localizeField(sculpture, 'title'), ...paragraphs]);

  const openPhoto = (): void => setOpenLayer('photo');
  const closeLayer = (): void => setOpenLayer(null);
  const photoPressHandlers = useGuardedPress(openPhoto);

  const picture = (
    <>
      <Pressable
        accessible={false}
        focusable={false}
        {...photoPressHandlers}
        style={StyleSheet.absoluteFill}
      >
        <SculpturePhoto sculpture={sculpture} insets={insets} />
      </Pressable>
      <PictureBackButton />
      <IconButton
        variant="overlay"
        icon="expand"
        label={t('album.enlargePhoto')}
        onPress={openPhoto}
        style={[
          styles.enlargeButton,
          { right: insets.right + spacing.md, bottom: insets.bottom + spacing.sm },
        ]}
      />
    </>
  );

  return (
    <>
      <PhotoPage
        picture={picture}
        pictureAspectRatio={sculpture.photoAspectRatio}
        isTextPreferred={isTablet}
      >
        <MuseumLabel sculpture={sculpture} isFavorite={isFavorite} />
        {hiddenObject?.isFound === false && (
          <Badge
            variant="gold"
            icon="sparkles"
            label={t('album.stillHidesObject')}
            style={styles.badge}
          />
        )}
        {shapes.length > 0 && <ShapeList title={t('album.builtFrom')} objects={shapes} />}
        {paragraphs.map((paragraph, index) => (
          <PageParagraph key={index}>{paragraph}</PageParagraph>
        ))}
        {quiz && (
          <Button
            icon="help-circle-outline"
            label={t('album.playQuiz')}
            onPress={() => setOpenLayer('quiz')}
          />
        )}
        {sculpture.photoCredit !== '' && (
          <AppText variant="caption" color="textSecondary">
            {t('album.photoCredit', { credit: sculpture.photoCredit })}
          </AppText>
        )}
      </PhotoPage>
      {openLayer === 'photo' && <PhotoViewer sculpture={sculpture} onClose={closeLayer} />}
      {openLayer === 'quiz' && quiz && (
        <QuizSheet sculpture={sculpture} quiz={quiz} onClose={closeLayer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  enlargeButton: { position: 'absolute' },
  badge: { alignSelf: 'flex-start' },
});
