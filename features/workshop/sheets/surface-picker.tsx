import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { SwitchRow } from '@/components/ui/switch-row';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { findById, type AssetId } from '@/domain/content';
import { getSharedSurfaceId } from '@/domain/figure/surfaces';
import { usePanelLayout } from '@/features/workshop/controls/use-panel-layout';
import { getCurrentParts, getSelectedPart } from '@/features/workshop/editor/editor-state';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useLocalizeField } from '@/locales/use-language';

import { SheetRow } from './sheet-row';
import { WorkshopSheet } from './workshop-sheet';

/** On a shorter screen, or with large text, one row of swatches leaves room for the figure. */
const MIN_GRID_SCREEN_HEIGHT = 700;
const OUTLINE_WIDTH = 2;
const GRID_COLUMN_COUNTS = { narrow: 5, wide: 7 };

/** Previews surfaces on the selected part, or on the whole figure when none is selected. */
export function SurfacePicker(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { objects, surfaces } = useContent();
  const { fontScale } = useWindowDimensions();
  const { height } = useSafeAreaFrame();
  const isGrid = usePanelLayout().isSidePanel || height >= MIN_GRID_SCREEN_HEIGHT * fontScale;
  const editor = useEditor();
  const parts = useEditorState(getCurrentParts);
  const selectedPart = useEditorState(getSelectedPart);
  const [isForWholeFigure, setIsForWholeFigure] = useState(false);
  const checkedSurfaceId = getSharedSurfaceId(selectedPart ? [selectedPart] : parts);

  function previewSurface(surfaceId: string | null, includesEveryPart: boolean): void {
    editor.previewSurface(surfaceId, includesEveryPart);
    setIsForWholeFigure(includesEveryPart);
  }

  const originalImage = findById(objects, (selectedPart ?? parts[0])?.objectId)?.image;
  const swatches = [
    { id: null, label: t('workshop.originalSurface'), image: originalImage },
    ...surfaces.map((surface) => ({
      id: surface.id,
      label: localizeField(surface, 'name'),
      image: surface.swatch,
    })),
  ].map(({ id, label, image }) => (
    <Swatch
      key={id ?? ''}
      label={label}
      image={image}
      isChecked={id === checkedSurfaceId}
      isInGrid={isGrid}
      onPress={() => previewSurface(id, isForWholeFigure)}
    />
  ));

  return (
    // Only Cancel discards the preview: every other way out keeps what the visitor sees.
    <WorkshopSheet onClose={editor.finishInteraction}>
      <SheetTitleBar
        title={t('workshop.surface')}
        onClose={editor.cancelInteraction}
        onConfirm={editor.finishInteraction}
      />
      <View role="radiogroup" aria-label={t('workshop.surface')} style={isGrid && styles.grid}>
        {isGrid ? swatches : <SheetRow>{swatches}</SheetRow>}
      </View>
      {selectedPart && (
        <SwitchRow
          label={t('workshop.wholeFigure')}
          isChecked={isForWholeFigure}
          onChange={(isChecked) => previewSurface(selectedPart.surfaceId, isChecked)}
        />
      )}
    </WorkshopSheet>
  );
}

interface SwatchProps {
  label: string;
  image: AssetId | undefined;
  isChecked: boolean;
  isInGrid: boolean;
  onPress: () => void;
}

function Swatch({ label, image, isChecked, isInGrid, onPress }: SwatchProps): ReactElement {
  const { contentWidth, tileSize, maxLabelFontScale } = usePanelLayout();
  const size = isInGrid ? sizes.tile : tileSize;
  const columnCount = GRID_COLUMN_COUNTS[contentWidth > sizes.maxDialogWidth ? 'wide' : 'narrow'];
  const cellWidth = Math.floor((contentWidth - 2 * spacing.xl) / columnCount);

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isChecked}
      feedback="tile"
      onPress={onPress}
      style={[styles.swatch, isInGrid && { minWidth: cellWidth }]}
    >
      <View
        style={[styles.outline, { width: size, height: size }, isChecked && styles.checkedOutline]}
      >
        <Image source={image} contentFit="contain" style={styles.image} />
      </View>
      <AppText variant="small" align="center" maxFontSizeMultiplier={maxLabelFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs + 2 },
  swatch: { alignItems: 'center', gap: 2 },
  outline: {
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colorTokens.transparent,
    borderRadius: radii.pill,
  },
  checkedOutline: { borderColor: colorTokens.text },
  image: { flex: 1, borderRadius: radii.pill },
});
