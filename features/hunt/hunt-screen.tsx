import { useIsFocused } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenStatusBar } from '@/components/screen-status-bar';
import { colorTokens } from '@/constants/colors';
import { useContent } from '@/context/dependencies-context';
import { getDisplayedSculptures } from '@/domain/content';
import { useArCamera } from '@/hooks/use-ar-camera';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { DiscoveryFlow } from './discovery-flow';
import { EmbeddedScreen, type ClosableScreenProps } from './embedded-screen';
import { HuntControls } from './hunt-controls';
import { HuntScene } from './hunt-scene';
import { HintSheet } from './panels/hint-sheet';
import { PlaqueCodeSheet } from './plaque-code/plaque-code-sheet';
import { useHunt } from './use-hunt';

interface HuntScreenProps {
  /** Screens of other features, which open over the running AR session. */
  embeddedScreens: Record<'hintOrder' | 'floorPlan', ComponentType<ClosableScreenProps>>;
}

export function HuntScreen({ embeddedScreens }: HuntScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const content = useContent();
  const { nextObject } = useProgressSummary();
  const camera = useArCamera();
  const hunt = useHunt(camera.problem);
  const { state, openModal, closeModal } = hunt;
  const embeddedScreen =
    state.type === 'hintOrder' || state.type === 'floorPlan' ? embeddedScreens[state.type] : null;

  return (
    <View style={styles.screen}>
      {isFocused && <ScreenStatusBar style={embeddedScreen ? 'dark' : 'light'} />}
      {/* Not collapsable: a change of aria-hidden would otherwise re-parent the AR view. */}
      <View aria-hidden={embeddedScreen !== null} collapsable={false} style={styles.content}>
        <HuntScene hunt={hunt} camera={camera} />
        <HuntControls hunt={hunt} camera={camera} />
      </View>
      {embeddedScreen && <EmbeddedScreen component={embeddedScreen} onClose={closeModal} />}
      {state.type === 'discovery' && <DiscoveryFlow discovery={state} onFinish={closeModal} />}
      {state.type === 'keypad' && (
        <PlaqueCodeSheet
          sculptures={getDisplayedSculptures(content)}
          onRecognize={hunt.submitPlaqueCode}
          onClose={closeModal}
        />
      )}
      {state.type === 'hint' && nextObject && (
        <HintSheet
          object={nextObject}
          onOpenHintOrder={() => openModal({ type: 'hintOrder' })}
          onOpenFloorPlan={() => openModal({ type: 'floorPlan' })}
          onClose={closeModal}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  content: { flex: 1 },
});
