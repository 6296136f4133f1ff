import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraStatusPill, TrackingWarningPill } from '@/components/camera-status-pill';
import { playSuccessHaptic } from '@/components/feedback';
import { navigateBack } from '@/components/navigate-back';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SheetTitleBar } from '@/components/ui/sheet-title-bar';
import { Viewfinder } from '@/components/viewfinder';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { useArCamera } from '@/hooks/use-ar-camera';
import { useArState } from '@/hooks/use-ar-state';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { PlaqueList } from './plaque-list';
import { usePlaqueWalk } from './use-plaque-walk';
import { WalkPanel } from './walk-panel';
import { WalkProblemNotice } from './walk-problem-notice';

/** Records each plaque that the camera recognises. It marks nothing as seen or found. */
export function PlaqueWalkScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { sidePadding } = useScreenLayout();
  const { arSession, arViews } = useDependencies();
  const { plaqueWalk } = useStores();
  const camera = useArCamera();
  const { readyMarkerCount, markerCount, isMarkerStable, trackingWarning, isCoachingVisible } =
    useArState();
  const { plaques, recognizedCount } = usePlaqueWalk();
  const [sculptureIds] = useState(() => plaques.map(({ sculpture }) => sculpture.id));
  // A sheet, not a route: leaving the screen would end the session and its registered markers.
  const [isListOpen, setIsListOpen] = useState(false);
  const closeList = (): void => setIsListOpen(false);
  const isPreparing = !camera.isRunning || readyMarkerCount < markerCount;
  const counts = { recognizedCount, plaqueCount: plaques.length };

  useEffect(
    () =>
      arSession.onMarkerTracked((sculptureId, _stableMs, recognitionMs) => {
        // Registration freezes the camera, which says nothing about the plaque.
        plaqueWalk.getState().recordPlaque(sculptureId, isPreparing ? null : recognitionMs);
        playSuccessHaptic();
      }),
    [arSession, plaqueWalk, isPreparing],
  );

  function renderStatus(): ReactElement {
    if (isPreparing) {
      return <CameraStatusPill icon="hourglass" message={t('deviceCheck.walk.preparing')} />;
    }
    if (isMarkerStable) {
      const message = t('deviceCheck.walk.statuses.recognized');
      return <CameraStatusPill icon="checkmark-circle" message={message} />;
    }
    if (trackingWarning === 'poorLight') {
      return <TrackingWarningPill />;
    }
    const message = t(isCoachingVisible ? 'hunt.coaching.title' : 'hunt.searching');
    return <CameraStatusPill icon="scan" message={message} />;
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {camera.viewKey !== null && (
        <arViews.HuntView
          key={camera.viewKey}
          sculptureIds={sculptureIds}
          isCovered={isPreparing || isListOpen}
        />
      )}
      {!camera.problem && (
        <View style={[StyleSheet.absoluteFill, styles.viewfinder]}>
          <Viewfinder />
        </View>
      )}
      <View
        style={[
          styles.controls,
          sidePadding,
          { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            variant="overlay"
            icon="close"
            label={t('common.close')}
            onPress={navigateBack}
          />
          <Button
            variant="overlay"
            size="medium"
            icon="list"
            label={`${recognizedCount}/${plaques.length}`}
            aria-label={t('deviceCheck.walk.openList', counts)}
            onPress={() => setIsListOpen(true)}
          />
        </View>
        {camera.problem ? (
          <ScrollView contentContainerStyle={styles.notice}>
            <WalkProblemNotice problem={camera.problem} camera={camera} />
          </ScrollView>
        ) : (
          <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
            <View style={styles.cameraPane}>
              {renderStatus()}
              {isPreparing && (
                <View style={styles.progressTrack}>
                  <View style={[styles.progressBar, { flex: readyMarkerCount }]} />
                  <View style={{ flex: Math.max(markerCount - readyMarkerCount, 1) }} />
                </View>
              )}
            </View>
            <WalkPanel style={isLandscape ? styles.landscapePanel : styles.portraitPanel} />
          </View>
        )}
      </View>
      {isListOpen && (
        <ModalSheet onClose={closeList}>
          <SheetTitleBar title={t('deviceCheck.walk.listTitle')} onClose={closeList} />
          <PlaqueList />
        </ModalSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  viewfinder: { justifyContent: 'center' },
  controls: { flex: 1, gap: spacing.sm },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  notice: { flexGrow: 1, justifyContent: 'center' },
  panes: { flex: 1, gap: spacing.md },
  landscapePanes: { flexDirection: 'row' },
  cameraPane: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
  portraitPanel: { maxHeight: '45%' },
  landscapePanel: { width: '34%', maxHeight: '100%', alignSelf: 'flex-end' },
  progressTrack: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '60%',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colorTokens.cameraPanel,
  },
  progressBar: { backgroundColor: colorTokens.gold },
});
