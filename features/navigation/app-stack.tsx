import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colorTokens } from '@/constants/colors';
import { usePreferencesStore } from '@/context/stores-context';

const ROUTES_AFTER_WELCOME = [
  '(tabs)',
  'hunt',
  'hint-order',
  'floor-plan',
  'sculpture/[sculptureId]',
  'artist',
  'finale',
  'collect-first',
  'workshop',
  'sign/[creationId]',
  'rename/[creationId]',
  'creation/[creationId]',
  'postcard/[creationId]',
  'room/[creationId]',
  'settings/index',
  'settings/about',
  'settings/licenses',
  'settings/device-check',
  'settings/plaque-walk',
  'settings/plaque-list',
  'tutorial/search',
  'tutorial/build',
];

export function AppStack(): ReactElement {
  const hasLanguage = usePreferencesStore((state) => state.language !== null);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'ios_from_right',
        // iOS 26 starts the back swipe anywhere on the screen, which would take over drags.
        fullScreenGestureEnabled: false,
        contentStyle: styles.screen,
      }}
    >
      <Stack.Protected guard={hasLanguage}>
        {ROUTES_AFTER_WELCOME.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasLanguage}>
        <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colorTokens.page },
});
