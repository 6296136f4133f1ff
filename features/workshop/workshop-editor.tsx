import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemNotice } from '@/components/camera-problem-notice';
import { FloorPrompt } from '@/components/floor-prompt';
import { ScreenStatusBar } from '@/components/screen-status-bar';
import { Button } from '@/components/ui/button';
import { colorTokens, gradients } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useArCamera } from '@/hooks/use-ar-camera';
import { useArState } from '@/hooks/use-ar-state';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import type { ModelLibrary } from '@/services/model-library';

import { WorkshopCanvas } from './canvas/workshop-canvas';
import { FigureControls } from './controls/figure-controls';
import { WorkshopPanel } from './controls/workshop-panel';
import { WorkshopToolbar } from './controls/workshop-toolbar';
import { hasParts } from './editor/editor-state';
import { useEditFeedback } from './use-edit-feedback';
import { useWorkshopMode } from './use-workshop-mode';
import { useEditorState } from './workshop-context';

interface WorkshopEditorProps {
  modelLibrary: ModelLibrary;
}

/** Lays the toolbar, the controls and the panel over the canvas. */
export function WorkshopEditor({ modelLibrary }: WorkshopEditorProps): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const isLandscape = useIsLandscape();
  const arState = useArState();
  const { collectedCount } = useProgressSummary();
  const hasContent = useEditorState(hasParts) || collectedCount > 0;
  const camera = useArCamera();
  const modeState = useWorkshopMode(camera, hasContent);

  useEditFeedback();

  const { mode, cameraProblem, requestMode } = modeState;
  const isAr = mode === 'ar';

  /** Returns what replaces the controls while the figure cannot be shown in the requested mode. */
  function renderNotice(): ReactElement | null {
    if (cameraProblem) {
      return (
        <NoticeArea>
          <CameraProblemNotice problem={cameraProblem} camera={camera} purpose="workshop">
            <Button
              variant="secondary"
              label={t('workshop.useStage')}
              onPress={() => requestMode('stage')}
            />
          </CameraProblemNotice>
        </NoticeArea>
      );
    }
    return isAr && arState.floorStatus !== 'confirmed' ? (
      <FloorPrompt confirmLabel={t('workshop.floor.confirm')} />
    ) : null;
  }

  const notice = renderNotice();
  const hasControls = mode !== null && notice === null;

  return (
    <View style={[styles.screen, isLandscape && styles.landscape, isAr && styles.cameraScreen]}>
      {isVisible && isAr && <ScreenStatusBar style="light" />}
      <WorkshopCanvas
        modelLibrary={modelLibrary}
        renderer={isAr || (hasContent && !cameraProblem) ? mode : null}
        arViewKey={camera.viewKey}
        hasPanel={hasControls}
      />
      <View style={styles.column}>
        <WorkshopToolbar modeState={modeState} hasPanel={hasControls} hasContent={hasContent} />
        {notice}
        {hasControls && <FigureControls hasContent={hasContent} />}
      </View>
      {hasControls && <WorkshopPanel hasContent={hasContent} />}
    </View>
  );
}

interface NoticeAreaProps {
  children: ReactNode;
}

function NoticeArea({ children }: NoticeAreaProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { sidePadding } = useScreenLayout();
  return (
    <ScrollView contentContainerStyle={[styles.noticeArea, sidePadding, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: gradients.stage[1] },
  landscape: { flexDirection: 'row' },
  cameraScreen: { backgroundColor: colorTokens.text },
  column: { flex: 1, pointerEvents: 'box-none' },
  noticeArea: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.lg },
});
