import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TurnHint } from '@/components/figure-viewer/turn-hint';
import { SpokenText } from '@/components/spoken-text';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { MAX_DISPLAY_FONT_SCALE } from '@/constants/fonts';
import { spacing } from '@/constants/layout';
import type { CollectibleObject, ObjectKind, Sculpture } from '@/domain/content';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';
import type { ModelLibrary } from '@/services/model-library';

import { ObjectSheet } from './object-sheet';
import { ObjectViewer } from './object-viewer';
import { SculptureCard } from './sculpture-card';

const KIND_ICONS: Record<ObjectKind, IconName> = {
  everyday: 'cafe',
  natural: 'leaf',
  geometric: 'shapes',
};

interface ObjectDetailSheetProps {
  object: CollectibleObject;
  sculpture: Sculpture;
  /** While it is null, the object's image is shown. */
  modelLibrary: ModelLibrary | null;
  onOpenFacts: () => void;
  onOpenQuiz: () => void;
  onClose: () => void;
}

export function ObjectDetailSheet({
  object,
  sculpture,
  modelLibrary,
  onOpenFacts,
  onOpenQuiz,
  onClose,
}: ObjectDetailSheetProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const isScreenVisible = useIsScreenVisible();
  const name = localizeField(object, 'name');
  const kind = t(`gallery.kinds.${object.kind}`);
  useReadAloud([name, kind]);

  const picture = modelLibrary ? (
    <>
      <ObjectViewer
        modelLibrary={modelLibrary}
        object={object}
        label={t('gallery.viewerLabel', { name })}
        isVisible={isScreenVisible}
      />
      <TurnHint edge="bottom" />
    </>
  ) : (
    <Image source={object.image} contentFit="contain" style={styles.image} />
  );

  return (
    <ObjectSheet picture={picture} onClose={onClose}>
      <View style={styles.titleRow}>
        <SpokenText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </SpokenText>
        <Badge
          variant={object.kind === 'natural' ? 'success' : 'secondary'}
          icon={KIND_ICONS[object.kind]}
          label={kind}
        />
      </View>
      <SculptureCard sculpture={sculpture} onOpenFacts={onOpenFacts} onOpenQuiz={onOpenQuiz} />
    </ObjectSheet>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, margin: spacing.xxl },
  name: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
