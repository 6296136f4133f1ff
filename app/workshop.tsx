import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TutorialGate } from '@/features/tutorial/tutorial-gate';
import { WorkshopScreen } from '@/features/workshop/workshop-screen';

// The iOS back swipe would take over a drag or an orbit that starts near the left edge.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function WorkshopRoute(): ReactElement {
  const parameters = useLocalSearchParams<{ creationId?: string; new?: string }>();

  return (
    <TutorialGate topic="build">
      <>
        <Stack.Screen options={SCREEN_OPTIONS} />
        <WorkshopScreen
          key={parameters.creationId}
          creationId={parameters.creationId}
          isNewFigure={parameters.new === '1'}
        />
      </>
    </TutorialGate>
  );
}
