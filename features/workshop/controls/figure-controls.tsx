import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackingWarningPill } from '@/components/camera-status-pill';
import { Illustration } from '@/components/illustration';
import { Icon } from '@/components/ui/icon';
import { ToastOutlet } from '@/components/ui/toast';
import { sizes, spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import {
  canUseSymmetry,
  hasParts,
  isFigureVisible,
  isSheetOpen,
} from '@/features/workshop/editor/editor-state';
import { isFrontShown } from '@/features/workshop/editor/view-actions';
import { EmptyFigurePrompt } from '@/features/workshop/guides/empty-figure-prompt';
import { GuideCard } from '@/features/workshop/guides/guide-card';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useArState } from '@/hooks/use-ar-state';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { PartHandles } from './part-handles';
import { RoundControl } from './round-control';
import { SaveIndicator } from './save-indicator';
import { SizeControl } from './size-control';
import { SymmetrySwitch } from './symmetry-switch';
import { usePanelLayout } from './use-panel-layout';

/** A toast stays below Symmetry and the view buttons, and on a short screen right of the handles. */
const TOAST_OFFSET = { top: 84, left: 80 };

interface FigureControlsProps {
  /** False when there is neither a part to edit nor an object to add. */
  hasContent: boolean;
}

/** Everything that floats around the figure, between the toolbar and the panel. */
export function FigureControls({ hasContent }: FigureControlsProps): ReactElement {
  const editor = useEditor();
  const insets = useSafeAreaInsets();
  const { isSidePanel, isFigureAreaShort } = usePanelLayout();
  const isShortScreen = useIsShortScreen();
  const { trackingWarning } = useArState();
  const isAr = useEditorState((state) => state.renderer === 'ar');
  const isEmpty = !useEditorState(hasParts);
  const hasSheet = useEditorState(isSheetOpen);
  const hasGuide = useEditorState((state) => state.guide !== null);
  const canEditPart = useEditorState(
    (state) =>
      state.selectedPartId !== null && state.interaction.kind !== 'add' && isFigureVisible(state),
  );
  const hasHandles = canEditPart && !hasSheet;
  const hasSymmetrySwitch = useEditorState(canUseSymmetry) && !hasSheet && !isFigureAreaShort;
  const topMargin = hasSymmetrySwitch ? sizes.touchTarget + spacing.md : spacing.sm;
  const [area, setArea] = useState<LayoutRectangle | null>(null);

  useLayoutEffect(() => {
    if (area) {
      const { x, y, width, height } = area;
      const figureArea = { left: x, top: y + topMargin, right: x + width, bottom: y + height };
      editor.updateLayout({ figureArea });
    }
  }, [editor, area, topMargin]);

  if (!hasContent) {
    return <Illustration name="emptyWorkshop" style={styles.illustration} />;
  }

  const insetMargins = { marginLeft: insets.left, marginBottom: isSidePanel ? insets.bottom : 0 };

  return (
    <>
      {!hasSheet && !isFigureAreaShort && <GuideCard />}
      <View
        testID="figure-area"
        onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
        style={[styles.area, insetMargins]}
      >
        {hasSymmetrySwitch && <SymmetrySwitch />}
        {!hasGuide && isEmpty && <EmptyFigurePrompt isOverCamera={isAr} />}
        {isAr && trackingWarning !== null && <TrackingWarningPill />}
        {!isEmpty && !hasSheet && <SaveIndicator isOverCamera={isAr} />}
        <View style={[styles.sideColumn, styles.left]}>
          {hasHandles && <PartHandles />}
          <View style={styles.viewButton}>{!isAr && <ResetViewButton />}</View>
        </View>
        <View style={[styles.sideColumn, styles.right]}>
          {hasHandles && <SizeControl />}
          <View style={styles.viewButton}>
            {isAr ? <PlaceAgainButton /> : !isEmpty && <NextSideButton />}
          </View>
        </View>
        <ToastOutlet style={[styles.toast, isShortScreen && { left: TOAST_OFFSET.left }]} />
      </View>
    </>
  );
}

function ResetViewButton(): ReactElement | null {
  const { t } = useTranslation();
  const editor = useEditor();
  const isZoomed = useEditorState((state) => state.isZoomed);
  const isFront = useEditorState(isFrontShown);

  if (isZoomed) {
    return (
      <RoundControl
        icon={<Icon name="contract" />}
        label={t('workshop.view.whole')}
        onPress={editor.showWholeFigure}
      />
    );
  }
  return isFront ? null : (
    <RoundControl
      icon={<Icon name="happy-outline" />}
      label={t('workshop.view.front')}
      onPress={editor.showFront}
    />
  );
}

function NextSideButton(): ReactElement {
  const { t } = useTranslation();
  const { showNextSide } = useEditor();

  return (
    <RoundControl
      icon={<Icon name="cube-outline" />}
      label={t('workshop.view.side')}
      isRepeatable
      onPress={showNextSide}
    />
  );
}

function PlaceAgainButton(): ReactElement {
  const { t } = useTranslation();
  const { arSession } = useDependencies();
  const editor = useEditor();

  function requestFloor(): void {
    editor.finishInteraction();
    arSession.requestFloorPlane();
  }

  return (
    <RoundControl
      icon={<Icon name="locate" />}
      label={t('workshop.floor.replace')}
      onPress={requestFloor}
    />
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, alignSelf: 'center', width: '80%', maxWidth: 440 },
  area: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Fills from the bottom, so that on a short screen the view button wraps and the handles stay.
  sideColumn: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    width: '50%',
    pointerEvents: 'box-none',
  },
  left: { left: spacing.xs, flexWrap: 'wrap' },
  right: { right: spacing.xs + 2, flexWrap: 'wrap-reverse' },
  viewButton: { alignItems: 'center', minWidth: 60, marginBottom: 'auto' },
  toast: { position: 'absolute', top: TOAST_OFFSET.top, left: spacing.sm, right: spacing.sm },
});
