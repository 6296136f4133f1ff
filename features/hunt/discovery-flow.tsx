import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactSheet } from '@/components/sculpture/fact-sheet';
import { QuizSheet } from '@/components/sculpture/quiz-sheet';
import { Backdrop } from '@/components/ui/backdrop';
import { showToast } from '@/components/ui/toast';
import { durationsMs } from '@/constants/motion';
import { useContent } from '@/context/dependencies-context';
import type { CollectibleObject, Quiz, Sculpture } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import { getSculptureFacts } from '@/domain/sculpture-facts';
import { useQuizHandlers } from '@/hooks/use-quiz-handlers';

import { FoundReward } from './overlay/found-reward';

export interface Discovery {
  sculpture: Sculpture;
  quiz: Quiz | undefined;
  /** Set when the visitor has just tapped `object`, which was shown at `circle`. */
  find?: { object: CollectibleObject; circle: ProjectedSphere | null };
}

interface DiscoveryFlowProps {
  discovery: Discovery;
  onFinish: () => void;
}

/** The reward for a find, the Fact sheet, the Quiz and the toast, in that order. */
export function DiscoveryFlow({ discovery, onFinish }: DiscoveryFlowProps): ReactElement {
  const { sculpture, quiz, find } = discovery;
  const { t } = useTranslation();
  const content = useContent();
  const createQuizHandlers = useQuizHandlers();
  const [step, setStep] = useState<'reward' | 'facts' | 'quiz'>(find ? 'reward' : 'facts');

  useEffect(() => {
    if (step !== 'reward') {
      return;
    }
    const timeoutId = setTimeout(() => setStep('facts'), durationsMs.reward);
    return () => clearTimeout(timeoutId);
  }, [step]);

  const finishFlow = (): void => {
    onFinish();
    if (find) {
      showToast({
        icon: 'sparkles',
        message: t('hunt.readyToCollect'),
        action: { label: t('common.gallery'), onPress: () => router.dismissTo('/gallery') },
      });
    }
  };

  if (step === 'reward' && find) {
    return <FoundReward object={find.object} origin={find.circle} />;
  }
  if (step === 'quiz' && quiz) {
    return (
      <>
        {/* Hides the camera while one sheet fades out and the next fades in. */}
        <Backdrop variant="presentation" />
        <QuizSheet sculpture={sculpture} quiz={quiz} {...createQuizHandlers(quiz.id, finishFlow)} />
      </>
    );
  }
  return (
    <FactSheet
      sculpture={sculpture}
      facts={getSculptureFacts(content, sculpture)}
      foundObject={find?.object}
      onContinue={quiz ? () => setStep('quiz') : finishFlow}
    />
  );
}
