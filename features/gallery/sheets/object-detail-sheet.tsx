import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { spacing } from '@/constants/layout';
import type { CollectibleObject, ObjectKind, Sculpture } from '@/domain/content';
import { ModelFailureRow } from '@/features/gallery/model-failure-row';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import type { ModelLibraryState } from '@/hooks/use-model-library';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useLocalizeField } from '@/locales/use-language';

import { ObjectSheet } from './object-sheet';
import { ObjectViewer } from './object-viewer';
import { SculptureCard } from './sculpture-card';

/** Keeps a long German name in one piece, and still larger than any other text on the sheet. */
const MAX_NAME_FONT_SCALE = 1.4;

const KIND_ICONS: Record<ObjectKind, IconName> = {
  everyday: 'cafe',
  natural: 'leaf',
  geometric: 'shapes',
};

interface ObjectDetailSheetProps {
  object: CollectibleObject;
  sculpture: Sculpture;
  modelState: ModelLibraryState;
  onOpenFacts: () => void;
  onOpenQuiz: () => void;
  onClose: () => void;
}

export function ObjectDetailSheet({
  object,
  sculpture,
  modelState,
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

  const picture =
    modelState.status === 'ready' ? (
      <>
        <ObjectViewer
          modelLibrary={modelState.modelLibrary}
          object={object}
          label={t('gallery.viewerLabel', { name })}
          isVisible={isScreenVisible}
        />
        <View aria-hidden style={styles.dragHint}>
          <Badge variant="raised" icon="sync" label={t('gallery.dragToTurn')} />
        </View>
      </>
    ) : (
      <Image source={object.image} contentFit="contain" style={styles.image} />
    );

  return (
    <ObjectSheet picture={picture} onClose={onClose}>
      {modelState.status === 'failed' && <ModelFailureRow onRetry={modelState.retry} />}
      <View style={styles.titleRow}>
        <SpokenText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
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
  dragHint: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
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
