import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';

import { WelcomePanel } from './welcome-panel';
import { WelcomeStage } from './welcome-stage';

export function WelcomeScreen(): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen]}>
      <WelcomeStage />
      <WelcomePanel />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  landscapeScreen: { flexDirection: 'row' },
});
