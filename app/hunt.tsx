import type { ReactElement } from 'react';

import { FloorPlanScreen } from '@/features/floor-plan/floor-plan-screen';
import { HintOrderScreen } from '@/features/hint-order/hint-order-screen';
import { HuntScreen } from '@/features/hunt/hunt-screen';
import { TutorialGate } from '@/features/tutorial/tutorial-gate';

export default function HuntRoute(): ReactElement {
  return (
    <TutorialGate topic="search">
      <HuntScreen embeddedScreens={{ hintOrder: HintOrderScreen, floorPlan: FloorPlanScreen }} />
    </TutorialGate>
  );
}
