import type { ReactElement } from 'react';

import { usePreferencesStore } from '@/context/stores-context';
import type { TutorialTopic } from '@/domain/preferences';

import { TutorialScreen } from './tutorial-screen';

interface TutorialGateProps {
  topic: TutorialTopic;
  children: ReactElement;
}

/** Shows the tutorial in place of `children` until the visitor has finished or skipped it. */
export function TutorialGate({ topic, children }: TutorialGateProps): ReactElement {
  const isDone = usePreferencesStore((state) => state[`${topic}TutorialDone`]);
  const completeTutorial = usePreferencesStore((state) => state.completeTutorial);

  return isDone ? (
    children
  ) : (
    <TutorialScreen topic={topic} onFinish={() => completeTutorial(topic)} />
  );
}
