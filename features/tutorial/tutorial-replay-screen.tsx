import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigate-back';
import { usePreferencesStore } from '@/context/stores-context';
import type { TutorialTopic } from '@/domain/preferences';

import { TutorialScreen } from './tutorial-screen';

interface TutorialReplayScreenProps {
  topic: TutorialTopic;
}

export function TutorialReplayScreen({ topic }: TutorialReplayScreenProps): ReactElement {
  const completeTutorial = usePreferencesStore((state) => state.completeTutorial);

  function finishReplay(): void {
    completeTutorial(topic);
    navigateBack();
  }

  return <TutorialScreen topic={topic} onFinish={finishReplay} />;
}
