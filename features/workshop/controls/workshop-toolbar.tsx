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
import { isFigureVisible } from '@/features/workshop/editor/editor-state';
import { useEditErrorToast } from '@/features/workshop/use-edit-error-toast';
import type { WorkshopModeState } from '@/features/workshop/use-workshop-mode';
import { useEditor, useEditorState } from '@/features/workshop/workshop-context';

import { usePanelLayout } from './use-panel-layout';

/** Above this font scale, Finish fits into the row only as an icon. */
const MAX_FINISH_LABEL_FONT_SCALE = 1.15;
const MIN_REGULAR_WIDTH = 370;

interface WorkshopToolbarProps {
  modeState: WorkshopModeState;
  isBesidePanel: boolean;
  /** A sheet has a Done button of its own, which Finish would be mistaken for. */
  isSheetOpen: boolean;
}

export function WorkshopToolbar({
  modeState,
  isBesidePanel,
  isSheetOpen,
}: WorkshopToolbarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = usePanelLayout().remainingWidth < MIN_REGULAR_WIDTH;
  const editor = useEditor();
  const canEdit = useEditorState(isFigureVisible);
  const canUndo = useEditorState(
    ({ history, interaction }) => history.past.length > 0 || interaction.kind === 'surface',
  );
  const canRedo = useEditorState((state) => state.history.future.length > 0);
  const showEditError = useEditErrorToast();

  const insetMargins = {
    marginTop: insets.top,
    marginLeft: insets.left,
    marginRight: isBesidePanel ? 0 : insets.right,
  };

  return (
    <View style={[styles.toolbar, isNarrow && styles.narrow, insetMargins]}>
      <IconButton
        variant="raised"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.history}>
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
      </View>
      {modeState.isArSupported && !isSheetOpen && (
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
      {!isSheetOpen && <FinishButton isNarrow={isNarrow} />}
    </View>
  );
}

interface FinishButtonProps {
  isNarrow: boolean;
}

function FinishButton({ isNarrow }: FinishButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const editor = useEditor();
  const hasParts = useEditorState((state) => state.history.present.length > 0);
  const finishVariant = hasParts ? 'primary' : 'secondary';

  function finishFigure(): void {
    if (!hasParts) {
      showToast({ message: t('workshop.finishNeedsPart') });
      return;
    }
    editor.prepareSigning();
    router.navigate(`/sign/${editor.creationId}`);
  }

  return fontScale > MAX_FINISH_LABEL_FONT_SCALE ? (
    <IconButton
      variant={finishVariant}
      icon="checkmark"
      label={t('workshop.finish')}
      onPress={finishFigure}
    />
  ) : (
    <Button
      variant={finishVariant}
      size={isNarrow ? 'small' : 'medium'}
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
