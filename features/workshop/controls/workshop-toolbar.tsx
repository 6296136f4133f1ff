import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/navigate-back';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/constants/layout';
import { hasParts, isFigureVisible, isSheetOpen } from '@/features/workshop/editor/editor-state';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import type { WorkshopModeState } from '@/features/workshop/use-workshop-mode';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { usePanelLayout } from './use-panel-layout';

/** Above this font scale, Finish fits a phone's row only as an icon. */
const MAX_FINISH_LABEL_FONT_SCALE = 1.15;

interface WorkshopToolbarProps {
  modeState: WorkshopModeState;
  hasPanel: boolean;
  /** False when there is neither a part to edit nor an object to add. */
  hasContent: boolean;
}

export function WorkshopToolbar({
  modeState,
  hasPanel,
  hasContent,
}: WorkshopToolbarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isSidePanel, isFigureAreaNarrow } = usePanelLayout();
  // A sheet has a Done button of its own, which Finish would be mistaken for.
  const hasSheet = useEditorState(isSheetOpen) && hasPanel;
  const isEditing = hasPanel && hasContent;

  const insetMargins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: isSidePanel && hasPanel ? 0 : insets.right,
  };

  return (
    <View style={[styles.toolbar, isFigureAreaNarrow && styles.narrow, insetMargins]}>
      <IconButton
        variant="raised"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.history}>{isEditing && <HistoryButtons />}</View>
      {modeState.isArSupported && hasContent && !hasSheet && (
        <SegmentedControl
          variant="raised"
          label={t('workshop.mode.label')}
          options={[
            { value: 'stage', label: t('workshop.mode.stage') },
            { value: 'ar', label: t('workshop.mode.ar') },
          ]}
          value={modeState.mode}
          onChange={modeState.requestMode}
        />
      )}
      {isEditing && !hasSheet && <FinishButton />}
    </View>
  );
}

function HistoryButtons(): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor();
  const canEdit = useEditorState(isFigureVisible);
  const canUndo = useEditorState(
    ({ history, interaction }) => history.past.length > 0 || interaction.kind === 'surface',
  );
  const canRedo = useEditorState((state) => state.history.future.length > 0);
  const showEditError = useEditErrorToast();

  return (
    <>
      <IconButton
        variant="raised"
        icon="arrow-undo"
        label={t('workshop.undo')}
        isRepeatable
        disabled={!canEdit || !canUndo}
        onPress={() => showEditError(editor.undo())}
      />
      <IconButton
        variant="raised"
        icon="arrow-redo"
        label={t('workshop.redo')}
        isRepeatable
        disabled={!canEdit || !canRedo}
        onPress={() => showEditError(editor.redo())}
      />
    </>
  );
}

function FinishButton(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isTablet } = useScreenLayout();
  const editor = useEditor();
  const { isFigureAreaNarrow } = usePanelLayout();
  const canFinish = useEditorState(hasParts);
  const finishVariant = canFinish ? 'primary' : 'raised';

  function finishFigure(): void {
    if (!canFinish) {
      showToast({ message: t('workshop.finishNeedsPart') });
      return;
    }
    editor.prepareSigning();
    router.navigate(`/sign/${editor.creationId}`);
  }

  return fontScale > MAX_FINISH_LABEL_FONT_SCALE && !isTablet ? (
    <IconButton
      variant={finishVariant}
      icon="checkmark"
      label={t('workshop.finish')}
      onPress={finishFigure}
    />
  ) : (
    <Button
      variant={finishVariant}
      size={isFigureAreaNarrow ? 'small' : 'medium'}
      label={t('workshop.finish')}
      onPress={finishFigure}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  narrow: { gap: 2, paddingHorizontal: spacing.xs + 2 },
  history: { flexGrow: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
