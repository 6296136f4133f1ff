import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrackingWarningPill } from '@/components/camera-status-pill';
import { announceMessage, playSuccessHaptic } from '@/components/feedback';
import { colorTokens } from '@/constants/colors';
import { contentColumn, sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { findById } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { getLockedObject, type ScanResult } from '@/domain/tracking/scan-result';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useLocalizeField } from '@/locales/use-language';

import { DiscoveryFlow, type Discovery } from './discovery-flow';
import { HuntScene } from './hunt-scene';
import { Viewfinder } from './overlay/viewfinder';
import { AllFoundPanel } from './panels/all-found-panel';
import { CameraProblemNotice } from './panels/camera-problem-notice';
import { HintPanel } from './panels/hint-panel';
import { HuntHeader } from './panels/hunt-header';
import { ScanPrompt } from './panels/scan-prompt';
import { ScanResultCard } from './panels/scan-result-card';
import { PlaqueCodeSheet } from './plaque-code/plaque-code-sheet';
import { useHuntCamera } from './use-hunt-camera';
import { useScanner } from './use-scanner';

export function HuntScreen(): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const { sculptures, quizzes } = useContent();
  const { nextObject } = useProgressSummary();
  const markObjectFound = useProgressStore((state) => state.markObjectFound);
  const camera = useHuntCamera();
  const scanner = useScanner();
  const [discovery, setDiscovery] = useState<Discovery | null>(null);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  // The AR view stays mounted below a sheet, but what it sees is neither shown nor announced.
  const isCovered = discovery !== null || isKeypadOpen;
  const result = isCovered ? null : scanner.currentResult;
  const cardResult = isCovered ? null : scanner.cardResult;
  const hasNotice = camera.problem !== null && !scanner.typedSculpture;
  const isScanning = camera.viewKey !== null || scanner.typedSculpture !== null;
  const hasPrompt = isScanning && !isCovered && !hasNotice && !cardResult;
  const isSearching = hasPrompt && camera.isRunning && !result;
  // In large type, the hint would cover the object.
  const hasHint = !discovery && !(hasLargeText && hasPrompt && getLockedObject(result));
  const openKeypad = (): void => setIsKeypadOpen(true);

  const tapObject = (circle: ProjectedSphere | null): void => {
    if (result?.type !== 'tappable') {
      return;
    }
    const { sculpture, object } = result;
    markObjectFound(object.id);
    playSuccessHaptic();
    announceMessage(t('facts.found', { name: localizeField(object, 'name') }));
    setDiscovery({
      sculpture,
      quiz: findById(quizzes, sculpture.quizId),
      find: { object, circle },
    });
  };

  const openFacts = ({ type, sculpture }: ScanResult): void => {
    const quiz = type === 'noObject' ? findById(quizzes, sculpture.quizId) : undefined;
    setDiscovery({ sculpture, quiz });
  };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <HuntScene
        camera={camera}
        hintedSculptureId={(discovery?.find?.object ?? nextObject)?.sculptureId ?? null}
        result={result}
        typedSculpture={scanner.typedSculpture}
        onTapObject={tapObject}
      />
      <View style={[styles.panels, { paddingTop: insets.top }]}>
        <HuntHeader onOpenKeypad={hasNotice ? undefined : openKeypad} />
        {!hasNotice && (
          <View style={styles.cameraArea}>
            {isSearching && <Viewfinder />}
            <View style={styles.warning}>
              {scanner.hasTrackingWarning && !isCovered && <TrackingWarningPill />}
            </View>
          </View>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          style={!hasNotice && styles.compactScrollView}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {hasNotice && (
            <View style={styles.notice}>
              <CameraProblemNotice camera={camera} onOpenKeypad={openKeypad} />
            </View>
          )}
          {hasPrompt && (
            <ScanPrompt
              result={result}
              isCameraRunning={camera.isRunning}
              onTapObject={() => tapObject(null)}
            />
          )}
          {cardResult && (
            <ScanResultCard
              key={cardResult.sculpture.id}
              sculpture={cardResult.sculpture}
              foundObject={cardResult.object}
              onReadMore={() => openFacts(cardResult)}
              onDismiss={scanner.dismissResult}
            />
          )}
          {hasHint && (nextObject ? <HintPanel object={nextObject} /> : <AllFoundPanel />)}
        </ScrollView>
      </View>
      {discovery && (
        <DiscoveryFlow
          discovery={discovery}
          onFinish={() => {
            setDiscovery(null);
            scanner.dismissResult();
          }}
        />
      )}
      {isKeypadOpen && (
        <PlaqueCodeSheet
          sculptures={sculptures}
          onRecognize={(sculptureId) => {
            setIsKeypadOpen(false);
            scanner.recognizePlaqueCode(sculptureId);
          }}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  panels: { flex: 1, pointerEvents: 'box-none' },
  cameraArea: { flex: 1, minHeight: sizes.tile, justifyContent: 'center', pointerEvents: 'none' },
  warning: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
  // No taller than its content, so that touches above it reach the object.
  compactScrollView: { flexGrow: 0 },
  scrollContent: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  notice: { flexGrow: 1, justifyContent: 'center' },
});
