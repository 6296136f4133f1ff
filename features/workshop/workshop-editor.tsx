import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArStartFailureNotice } from '@/components/ar-start-failure-notice';
import { CameraAccessNotice } from '@/components/camera-access-notice';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useArState } from '@/hooks/use-ar-state';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import type { ModelLibrary } from '@/services/model-library';
import type { EditTransaction } from '@/store/workshop/workshop-store';

import { ArView } from './canvas/ar-view';
import { GestureLayer } from './canvas/gesture-layer';
import { SelectionOverlay } from './canvas/selection-overlay';
import { StageView } from './canvas/stage-view';
import { EditingControls } from './controls/editing-controls';
import { FloorPrompt } from './controls/floor-prompt';
import { WorkshopToolbar } from './controls/workshop-toolbar';
import { PartsList } from './sheets/parts-list';
import { SurfacePicker } from './sheets/surface-picker';
import { useEditFeedback } from './use-edit-feedback';
import { useWorkshopMode } from './use-workshop-mode';
import { useViewStore, useWorkshopStore } from './workshop-context';

interface WorkshopEditorProps {
  modelLibrary: ModelLibrary;
}

/** Stacks the renderer, the gesture layer, the selection and the controls, from back to front. */
export function WorkshopEditor({ modelLibrary }: WorkshopEditorProps): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const arState = useArState();
  const updateLayout = useViewStore((state) => state.updateLayout);
  const hasParts = useWorkshopStore((state) => state.parts.length > 0);
  const hasContent = useProgressSummary().collectedCount > 0 || hasParts;
  const modeState = useWorkshopMode(hasContent);
  const beginTransaction = useWorkshopStore((state) => state.beginTransaction);
  const [surfaceTransaction, setSurfaceTransaction] = useState<EditTransaction | null>(null);
  const [isPartsListOpen, setIsPartsListOpen] = useState(false);
  const [arAttemptCount, setArAttemptCount] = useState(0);
  const openPartsList = useCallback(() => setIsPartsListOpen(true), []);
  useEditFeedback();

  const { mode, needsCameraAccess, cameraAccess, requestMode } = modeState;
  const isAr = mode === 'ar';

  function renderControls(): ReactElement | null {
    const stageButton = (
      <Button
        variant="secondary"
        label={t('workshop.useStage')}
        onPress={() => requestMode('stage')}
      />
    );
    if (needsCameraAccess) {
      return (
        <NoticeArea>
          <CameraAccessNotice
            purpose="workshop"
            isDenied={cameraAccess.status === 'denied'}
            onRequestAccess={cameraAccess.requestAccess}
            onOpenSettings={cameraAccess.openSettings}
          >
            {stageButton}
          </CameraAccessNotice>
        </NoticeArea>
      );
    }
    if (isAr && arState.status === 'failed') {
      return (
        <NoticeArea>
          <ArStartFailureNotice onRetry={() => setArAttemptCount(arAttemptCount + 1)}>
            {stageButton}
          </ArStartFailureNotice>
        </NoticeArea>
      );
    }
    if (isAr && arState.floorStatus !== 'confirmed') {
      return <FloorPrompt />;
    }
    return (
      mode && (
        <EditingControls
          isAr={isAr}
          hasContent={hasContent}
          onOpenPartsList={openPartsList}
          onOpenSurfacePicker={() => setSurfaceTransaction(beginTransaction())}
        />
      )
    );
  }

  return (
    <View
      testID="workshop-editor"
      onLayout={({ nativeEvent: { layout } }) =>
        updateLayout({ width: layout.width, height: layout.height })
      }
      style={[styles.screen, isAr && styles.cameraScreen]}
    >
      {!isAr && <Backdrop variant="stage" />}
      {isVisible && isAr && <StatusBar style="light" />}
      <View style={[StyleSheet.absoluteFill, styles.renderer]}>
        {isVisible && isAr && <ArView key={arAttemptCount} />}
        {isVisible && mode === 'stage' && hasContent && <StageView modelLibrary={modelLibrary} />}
      </View>
      <GestureLayer canMoveCamera={!isAr} onMoveHandleTap={openPartsList} />
      {!surfaceTransaction && <SelectionOverlay />}
      <WorkshopToolbar modeState={modeState} />
      {renderControls()}
      {surfaceTransaction && (
        <SurfacePicker
          transaction={surfaceTransaction}
          onClose={() => setSurfaceTransaction(null)}
        />
      )}
      {isPartsListOpen && <PartsList onClose={() => setIsPartsListOpen(false)} />}
    </View>
  );
}

interface NoticeAreaProps {
  children: ReactNode;
}

function NoticeArea({ children }: NoticeAreaProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView contentContainerStyle={[styles.noticeArea, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cameraScreen: { backgroundColor: colorTokens.text },
  renderer: { pointerEvents: 'none' },
  noticeArea: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
