import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/components/navigate-back';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { spacing } from '@/constants/layout';
import type { WorkshopModeState } from '@/features/workshop/use-workshop-mode';
import { useEditorStores, useWorkshopStore } from '@/features/workshop/workshop-context';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { SegmentedControl } from './segmented-control';
import { useRefusalToast } from './use-refusal-toast';

/** Above this font scale, Finish fits into the row only as an icon. */
const MAX_FINISH_LABEL_FONT_SCALE = 1.15;

interface WorkshopToolbarProps {
  modeState: WorkshopModeState;
}

export function WorkshopToolbar({ modeState }: WorkshopToolbarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const { fontScale } = useWindowDimensions();
  const { workshopStore, viewStore } = useEditorStores();
  const canUndo = useWorkshopStore((state) => state.history.past.length > 0);
  const canRedo = useWorkshopStore((state) => state.history.future.length > 0);
  const showRefusal = useRefusalToast();

  function finishFigure(): void {
    const { creationId, history, flushAutosave } = workshopStore.getState();
    if (history.present.length === 0) {
      showToast({ message: t('workshop.finishNeedsPart') });
      return;
    }
    flushAutosave();
    router.navigate(`/sign/${creationId}`);
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        viewStore.getState().updateLayout({ toolbarHeight: nativeEvent.layout.height })
      }
      style={[styles.toolbar, isNarrow && styles.narrow, { paddingTop: insets.top + spacing.sm }]}
    >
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
          disabled={!canUndo}
          onPress={() => showRefusal(workshopStore.getState().undo())}
        />
        <IconButton
          variant="raised"
          icon="arrow-redo"
          label={t('workshop.redo')}
          disabled={!canRedo}
          onPress={() => showRefusal(workshopStore.getState().redo())}
        />
      </View>
      {modeState.isArSupported && (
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
      {fontScale > MAX_FINISH_LABEL_FONT_SCALE ? (
        <IconButton
          variant="primary"
          icon="checkmark"
          label={t('workshop.finish')}
          onPress={finishFigure}
        />
      ) : (
        <Button
          size={isNarrow ? 'small' : 'medium'}
          label={t('workshop.finish')}
          onPress={finishFigure}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  narrow: { gap: 2, paddingHorizontal: spacing.xs + 2 },
  history: { flexGrow: 1, flexDirection: 'row', pointerEvents: 'box-none' },
});
