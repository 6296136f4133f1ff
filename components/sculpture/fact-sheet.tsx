import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import type { CollectibleObject, Sculpture } from '@/domain/content';
import { getSculptureFacts } from '@/domain/sculpture-facts';
import { useDateAndRoom } from '@/hooks/use-date-and-room';
import { useHiddenObject } from '@/hooks/use-hidden-object';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLocalizeField } from '@/locales/use-language';

import { FoundObjectHeader } from './found-object-header';
import { ObjectSpotlight } from './object-spotlight';
import { PageParagraph, PageTitle } from './page-text';
import { PhotoPage, usePictureInsets } from './photo-page';
import { SculpturePhoto } from './sculpture-photo';

interface FactSheetProps {
  sculpture: Sculpture;
  /** The object that the visitor has just found at `sculpture`. */
  foundObject?: CollectibleObject;
  /** Also called on Android's back button and VoiceOver's escape gesture. */
  onContinue: () => void;
}

export function FactSheet({ sculpture, foundObject, onContinue }: FactSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { isTablet } = useScreenLayout();
  const pictureInsets = usePictureInsets();
  const hiddenObject = useHiddenObject(sculpture);
  const dateAndRoom = useDateAndRoom(sculpture);
  const facts = getSculptureFacts(useContent(), sculpture);
  const title = localizeField(sculpture, 'title');
  const paragraphs = facts.map((fact) => localizeField(fact, 'text'));
  const foundText = foundObject && t('facts.found', { name: localizeField(foundObject, 'name') });
  useReadAloud([foundText ?? '', title, ...paragraphs]);

  const picture = (
    <SculpturePhoto
      sculpture={sculpture}
      insets={pictureInsets}
      region={hiddenObject?.object.photoRegion}
      renderOverlay={(photo, container) =>
        hiddenObject?.isFound && (
          <ObjectSpotlight
            object={hiddenObject.object}
            photo={photo}
            container={container}
            isJustFound={foundObject !== undefined}
          />
        )
      }
    />
  );
  const hasHeader = isTablet && foundObject !== undefined;

  return (
    <ModalLayer onClose={onContinue}>
      <PhotoPage
        picture={picture}
        pictureAspectRatio={sculpture.photoAspectRatio}
        footer={<Button label={t('common.continue')} onPress={onContinue} />}
      >
        {hasHeader && <FoundObjectHeader object={foundObject} />}
        <View style={styles.titles}>
          {!hasHeader && (
            <SpokenText variant="overline" color="overline">
              {foundText ?? t('facts.about')}
            </SpokenText>
          )}
          <PageTitle>{title}</PageTitle>
          {dateAndRoom !== '' && (
            <AppText variant="callout" color="textSecondary">
              {dateAndRoom}
            </AppText>
          )}
        </View>
        {paragraphs.map((paragraph, index) => (
          <PageParagraph key={index}>{paragraph}</PageParagraph>
        ))}
      </PhotoPage>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs / 2 },
});
