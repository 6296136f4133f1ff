import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CameraProblemNotice } from '@/components/camera-problem-notice';
import { TrackingWarningPill } from '@/components/camera-status-pill';
import { RegistrationProgress } from '@/components/registration-progress';
import { ScanLayout } from '@/components/scan-layout';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ToastOutlet } from '@/components/ui/toast';
import { sizes, spacing } from '@/constants/layout';
import type { ArCamera } from '@/hooks/use-ar-camera';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import type { HuntState } from './hunt-state';
import { TypedObject } from './overlay/typed-object';
import { AllFoundPanel } from './panels/all-found-panel';
import { CoachingPanel } from './panels/coaching-panel';
import { HintPanel, type HintSize } from './panels/hint-panel';
import { ScanPrompt } from './panels/scan-prompt';
import { ScanResultCard } from './panels/scan-result-card';
import type { Hunt } from './use-hunt';

interface HuntControlsProps {
  hunt: Hunt;
  camera: ArCamera;
}

/** Everything above the camera image. */
export function HuntControls({ hunt, camera }: HuntControlsProps): ReactElement {
  const { state } = hunt;
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const { nextObject, foundCount } = useProgressSummary();
  const hintSize = useHintSize(state);
  const openKeypad = (): void => hunt.openModal({ type: 'keypad' });
  const isSearching = state.type === 'searching';

  const header = (
    <>
      <Badge
        variant="overlay"
        icon="sparkles"
        iconColor="goldLight"
        label={t('common.foundCount', { foundCount })}
        style={[styles.count, isLandscape && styles.landscapeCount]}
      />
      <IconButton
        variant="overlay"
        icon="keypad"
        label={t('hunt.plaqueCode.open')}
        onPress={openKeypad}
      />
    </>
  );
  const notice = state.type === 'cameraProblem' && (
    <CameraProblemNotice problem={state.problem} camera={camera} purpose="hunt">
      <Button
        variant={state.problem === 'unsupported' ? 'primary' : 'secondary'}
        label={t('hunt.plaqueCode.openFromNotice')}
        onPress={openKeypad}
      />
    </CameraProblemNotice>
  );
  const panels = (
    <>
      {isSearching && isLandscape && <RegistrationProgress />}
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
      {!nextObject && (isSearching || state.type === 'starting' || notice) && <AllFoundPanel />}
    </>
  );

  return (
    <ScanLayout
      header={header}
      hasViewfinder={isSearching || state.type === 'coaching'}
      notice={notice}
      panels={panels}
      hasNarrowPanels={state.type === 'stabilizing' || state.type === 'tappable'}
    >
      {state.type === 'tappable' && state.source === 'code' && (
        <TypedObject
          sculpture={state.sculpture}
          object={state.object}
          onPress={() => hunt.tapObject(null)}
        />
      )}
      {isSearching && !isLandscape && (
        <View style={[styles.progress, isNarrow && styles.narrowProgress]}>
          <RegistrationProgress isCompact={hasLargeText} />
        </View>
      )}
      <ToastOutlet style={styles.toast} />
      <View style={styles.warning}>{hunt.isWarningVisible && <TrackingWarningPill />}</View>
    </ScanLayout>
  );
}

/** The hint shrinks in the states that show another panel or an object. */
function useHintSize(state: HuntState): HintSize {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowScreen();
  const isShort = useIsShortScreen();

  switch (state.type) {
    case 'starting':
    case 'searching':
      return hasLargeText ? 'bar' : 'riddle';
    case 'cameraProblem':
      return hasLargeText || isNarrow ? 'bar' : 'riddle';
    case 'stabilizing':
    case 'tappable':
      return hasLargeText ? 'hidden' : 'bar';
    case 'card':
      return hasLargeText || isShort ? 'hidden' : 'bar';
    default:
      return 'hidden';
  }
}

const styles = StyleSheet.create({
  count: { flexShrink: 1, minHeight: sizes.smallButton },
  landscapeCount: { marginLeft: 'auto' },
  progress: { pointerEvents: 'none' },
  // Inside the viewfinder, whose top edge it would otherwise cover.
  narrowProgress: { marginTop: spacing.xxl },
  toast: { position: 'absolute', top: 0, left: 0, right: 0 },
  warning: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
