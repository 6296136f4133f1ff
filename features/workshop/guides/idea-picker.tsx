import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { ideaColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { GUIDE_IDS, type GuideId } from '@/domain/figure/guides/guides';
import { TILE_GAP, usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import { useEditor } from '@/features/workshop/workshop-context';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { IdeaPicture } from './idea-picture';

const IDEA_COUNT = GUIDE_IDS.length + 1;
const MAX_ARCH_HEIGHT = 190;
const ARCH_HEIGHT_TO_WIDTH_RATIOS = { regular: 1.55, short: 1.2 };

/** The ways to begin an empty figure: each guide, or none. */
export function IdeaPicker(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const showEditError = useEditErrorToast();

  return (
    <View style={styles.picker}>
      <AppText role="heading" variant="headline" style={styles.heading}>
        {t('workshop.ideas.title')}
      </AppText>
      <View style={styles.row}>
        {GUIDE_IDS.map((guideId) => (
          <IdeaTile
            key={guideId}
            guideId={guideId}
            onPress={() => showEditError(editor.setGuide(guideId))}
          />
        ))}
        <IdeaTile guideId={null} onPress={() => editor.setPanelView('actions')} />
      </View>
    </View>
  );
}

interface IdeaTileProps {
  guideId: GuideId | null;
  onPress: () => void;
}

function IdeaTile({ guideId, onPress }: IdeaTileProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, maxLabelFontScale } = usePanelLayout();
  const width = Math.floor((contentWidth - 2 * spacing.lg + TILE_GAP) / IDEA_COUNT) - TILE_GAP;
  const heightRatio = ARCH_HEIGHT_TO_WIDTH_RATIOS[useIsShortScreen() ? 'short' : 'regular'];
  const height = Math.min(width * heightRatio, MAX_ARCH_HEIGHT);
  // Keeps the picture's top corners out of the arch's curve.
  const pictureHeight = height - width / 3;
  const ideaId = guideId ?? 'free';
  const label = t(`workshop.ideas.${ideaId}`);
  const archShape = {
    width,
    height,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };

  return (
    <Touchable label={label} feedback="tile" onPress={onPress} style={styles.tile}>
      <View style={[styles.arch, archShape, { backgroundColor: ideaColors[ideaId] }]}>
        <IdeaPicture guideId={guideId} width={width - spacing.sm} height={pictureHeight} />
      </View>
      <AppText variant="small" maxFontSizeMultiplier={maxLabelFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, paddingVertical: spacing.sm },
  heading: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', justifyContent: 'center', gap: TILE_GAP },
  tile: { alignItems: 'center', gap: spacing.xs },
  arch: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs + 2,
    borderBottomLeftRadius: radii.small,
    borderBottomRightRadius: radii.small,
    overflow: 'hidden',
  },
});
