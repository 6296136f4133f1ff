import type { ReactElement } from 'react';

import { HuntScreen } from '@/features/hunt/hunt-screen';
import { TutorialGate } from '@/features/tutorial/tutorial-gate';

export default function HuntRoute(): ReactElement {
  return (
    <TutorialGate topic="search">
      <HuntScreen />
    </TutorialGate>
  );
}
