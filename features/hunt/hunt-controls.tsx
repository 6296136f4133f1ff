import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraProblemNotice } from '@/components/camera-problem-notice';
import { TrackingWarningPill } from '@/components/camera-status-pill';
import { RegistrationProgress } from '@/components/registration-progress';
import { Button } from '@/components/ui/button';
import { ToastOutlet } from '@/components/ui/toast';
import { Viewfinder } from '@/components/viewfinder';
import { sizes, spacing } from '@/constants/layout';
import type { ArCamera } from '@/hooks/use-ar-camera';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import type { HuntState } from './hunt-state';
import { TypedObject } from './overlay/typed-object';
import { AllFoundPanel } from './panels/all-found-panel';
import { CoachingPanel } from './panels/coaching-panel';
import { HintPanel, type HintSize } from './panels/hint-panel';
import { HuntHeader } from './panels/hunt-header';
import { ScanPrompt } from './panels/scan-prompt';
import { ScanResultCard } from './panels/scan-result-card';
import type { Hunt } from './use-hunt';

interface HuntControlsProps {
  hunt: Hunt;
  camera: ArCamera;
}

/** Everything above the camera image. The panels stand below it in portrait, beside it in landscape. */
export function HuntControls({ hunt, camera }: HuntControlsProps): ReactElement {
  const { state } = hunt;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding, isTablet } = useScreenLayout();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowScreen();
  const { nextObject } = useProgressSummary();
  const openKeypad = (): void => hunt.openModal({ type: 'keypad' });
  const hasNotice = state.type === 'cameraProblem';
  const isAiming = state.type === 'searching' || state.type === 'coaching';
  const hintSize = getHintSize(state, hasLargeText, isLandscape ? !isTablet : isNarrow);
  const padding = { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.lg) };

  return (
    <View style={[styles.controls, sidePadding, padding]}>
      <HuntHeader onOpenKeypad={openKeypad} />
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={styles.cameraPane}>
          {hasNotice && (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notice}>
              <CameraProblemNotice problem={state.problem} camera={camera} purpose="hunt">
                <Button
                  variant={state.problem === 'unsupported' ? 'primary' : 'secondary'}
                  label={t('hunt.plaqueCode.openFromNotice')}
                  onPress={openKeypad}
                />
              </CameraProblemNotice>
            </ScrollView>
          )}
          {state.type === 'tappable' && state.source === 'code' && (
            <TypedObject
              sculpture={state.sculpture}
              object={state.object}
              onPress={() => hunt.tapObject(null)}
            />
          )}
          {isAiming && (
            <View style={styles.aimingAids}>
              <Viewfinder />
              <View style={styles.progress}>{!isLandscape && <RegistrationProgress />}</View>
            </View>
          )}
          <ToastOutlet style={styles.toast} />
          <View style={styles.warning}>{hunt.isWarningVisible && <TrackingWarningPill />}</View>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={[styles.panelPane, isLandscape && getLandscapePanelStyle(state, hasLargeText)]}
          contentContainerStyle={styles.panels}
        >
          {isAiming && isLandscape && <RegistrationProgress />}
          <ScanPrompt state={state} onTapObject={() => hunt.tapObject(null)} />
          {state.type === 'coaching' && <CoachingPanel onOpenKeypad={openKeypad} />}
          {state.type === 'card' && (
            <ScanResultCard
              key={state.sculpture.id}
              sculpture={state.sculpture}
              foundObject={state.foundObject}
              onReadMore={hunt.openCardFacts}
              onDismiss={hunt.dismissCard}
            />
          )}
          {nextObject && state.type !== 'discovery' && (
            <HintPanel
              object={nextObject}
              size={hintSize}
              onPress={() => hunt.openModal({ type: 'hint' })}
            />
          )}
          {!nextObject &&
            (state.type === 'searching' || state.type === 'starting' || hasNotice) && (
              <AllFoundPanel />
            )}
        </ScrollView>
      </View>
    </View>
  );
}

/** The hint shrinks in the states that show another panel or an object. */
function getHintSize(state: HuntState, hasLargeText: boolean, isCompact: boolean): HintSize {
  switch (state.type) {
    case 'starting':
    case 'searching':
      return hasLargeText ? 'bar' : 'riddle';
    case 'cameraProblem':
      return hasLargeText || isCompact ? 'bar' : 'riddle';
    case 'stabilizing':
    case 'tappable':
      return hasLargeText ? 'hidden' : 'bar';
    case 'card':
      return hasLargeText || isCompact ? 'hidden' : 'bar';
    default:
      return 'hidden';
  }
}

// Narrow beside an object, which floats near the centre of the screen.
function getLandscapePanelStyle(state: HuntState, hasLargeText: boolean): ViewStyle {
  const hasObject = state.type === 'stabilizing' || state.type === 'tappable';
  const width = hasLargeText ? '50%' : '40%';
  return { alignSelf: 'flex-end', maxHeight: '100%', width: hasObject ? '32%' : width };
}

const styles = StyleSheet.create({
  controls: { flex: 1, pointerEvents: 'box-none' },
  panes: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
  landscapePanes: { flexDirection: 'row', gap: spacing.lg },
  cameraPane: { flex: 1, minHeight: sizes.tile, pointerEvents: 'box-none' },
  notice: { flexGrow: 1, justifyContent: 'center' },
  aimingAids: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  progress: { position: 'absolute', top: 0, alignSelf: 'center' },
  toast: { position: 'absolute', top: 0, left: 0, right: 0 },
  warning: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // No larger than its content, so that touches around it reach the object.
  panelPane: { flexGrow: 0 },
  panels: { gap: spacing.md },
});
