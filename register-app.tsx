import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { AppDependencies } from '@/services/app-dependencies';

import { AppRoot } from './app-root';

export function registerApp(dependencies: AppDependencies): void {
  // AppRoot hides the splash screen when the first screen can be drawn.
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <AppRoot dependencies={dependencies}>
        <ExpoRoot context={require.context('./app')} />
      </AppRoot>
    );
  }

  registerRootComponent(App);
}
