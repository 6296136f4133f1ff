import type { ReactElement } from 'react';

import { TutorialReplayScreen } from '@/features/tutorial/tutorial-replay-screen';

export default function BuildTutorialRoute(): ReactElement {
  return <TutorialReplayScreen topic="build" />;
}
