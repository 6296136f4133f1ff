import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { colorTokens } from '@/constants/colors';
import { MainNavigationBar } from '@/features/navigation/main-navigation-bar';
import { TutorialGate } from '@/features/tutorial/tutorial-gate';

export default function MainTabsLayout(): ReactElement {
  return (
    <TutorialGate topic="search">
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colorTokens.page } }}
        tabBar={({ state }) => (
          <MainNavigationBar activeRouteName={state.routes[state.index].name} />
        )}
      />
    </TutorialGate>
  );
}
