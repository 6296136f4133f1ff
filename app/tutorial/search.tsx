import type { ReactElement } from 'react';

import { TutorialReplayScreen } from '@/features/tutorial/tutorial-replay-screen';

export default function SearchTutorialRoute(): ReactElement {
  return <TutorialReplayScreen topic="search" />;
}
