import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraProblemNotice } from '@/components/camera-problem-notice';
import { CameraStatusPill, TrackingWarningPill } from '@/components/camera-status-pill';
import { playSuccessHaptic } from '@/components/feedback';
import { navigateBack } from '@/components/navigate-back';
import { RegistrationProgress } from '@/components/registration-progress';
import { ScanLayout } from '@/components/scan-layout';
import { ScreenStatusBar } from '@/components/screen-status-bar';
import { Backdrop } from '@/components/ui/backdrop';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { colorTokens } from '@/constants/colors';
import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { useArCamera } from '@/hooks/use-ar-camera';
import { useArState } from '@/hooks/use-ar-state';

import { NextPlaqueCard, RecognizedPlaqueCard } from './plaque-cards';
import { PlaqueList } from './plaque-list';
import { usePlaqueWalk } from './use-plaque-walk';

/** Records each plaque that the camera recognises. It marks nothing as seen or found. */
export function PlaqueWalkScreen(): ReactElement {
  const { t } = useTranslation();
  const { arSession, arViews } = useDependencies();
  const { plaqueWalk } = useStores();
  const camera = useArCamera();
  const { readyMarkerCount, markerCount, isMarkerStable } = useArState();
  const { plaques, recognizedCount } = usePlaqueWalk();
  const [sculptureIds] = useState(() => plaques.map(({ sculpture }) => sculpture.id));
  // A sheet, not a route: leaving the screen would end the session and its registered markers.
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = (): void => setIsListOpen(false);
  // The staff wait for every marker, so registration runs without a pause, as below a sheet.
  const isCovered = isListOpen || !camera.isRunning || readyMarkerCount < markerCount;
  const counts = { recognizedCount, plaqueCount: plaques.length };

  useEffect(
    () =>
      arSession.onMarkerTracked((sculptureId, _stableMs, recognitionMs) => {
        // The session does not time a covered camera.
        plaqueWalk.getState().recordPlaque(sculptureId, isCovered ? null : recognitionMs);
        playSuccessHaptic();
      }),
    [arSession, plaqueWalk, isCovered],
  );

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="light" />
      {camera.viewKey !== null && (
        <arViews.HuntView key={camera.viewKey} sculptureIds={sculptureIds} isCovered={isCovered} />
      )}
      {!camera.isRunning && <Backdrop variant="presentation" />}
      <ScanLayout
        header={
          <Button
            variant="overlay"
            size="medium"
            icon="list"
            label={`${recognizedCount}/${plaques.length}`}
            aria-label={t('deviceCheck.walk.openList', counts)}
            onPress={() => setIsListOpen(true)}
          />
        }
        hasViewfinder={camera.isRunning && !isMarkerStable}
        notice={
          camera.problem && (
            <CameraProblemNotice problem={camera.problem} camera={camera} purpose="plaqueWalk">
              <Button variant="secondary" label={t('common.back')} onPress={navigateBack} />
            </CameraProblemNotice>
          )
        }
        panels={
          !camera.problem && (
            <>
              <WalkStatus />
              <NextPlaqueCard />
            </>
          )
        }
      />
      {isListOpen && (
        <ModalSheet onClose={closeList}>
          <SheetTitleBar title={t('deviceCheck.walk.listTitle')} onClose={closeList} />
          <PlaqueList />
        </ModalSheet>
      )}
    </View>
  );
}

function WalkStatus(): ReactElement {
  const { t } = useTranslation();
  const arState = useArState();
  const { plaques } = usePlaqueWalk();
  const plaque = plaques.find(({ sculpture }) => sculpture.id === arState.markerSculptureId);

  if (arState.status !== 'running') {
    return <CameraStatusPill icon="camera" message={t('hunt.starting')} />;
  }
  if (arState.readyMarkerCount < arState.markerCount) {
    return <RegistrationProgress />;
  }
  if (plaque && arState.isMarkerStable) {
    return <RecognizedPlaqueCard plaque={plaque} />;
  }
  if (arState.trackingWarning === 'poorLight') {
    return <TrackingWarningPill />;
  }
  const message = t(arState.isCoachingVisible ? 'hunt.coaching.title' : 'hunt.searching');
  return <CameraStatusPill icon="scan" message={message} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
});
