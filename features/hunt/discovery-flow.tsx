import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactSheet } from '@/components/sculpture/fact-sheet';
import { QuizSheet } from '@/components/sculpture/quiz-sheet';
import { Backdrop } from '@/components/ui/backdrop';
import { ModalLayer } from '@/components/ui/modal-layer';
import { showToast } from '@/components/ui/toast';
import { durationsMs } from '@/constants/motion';
import { usePreferencesStore } from '@/context/stores-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import type { Discovery } from './hunt-state';
import { FoundReward } from './overlay/found-reward';

interface DiscoveryFlowProps {
  discovery: Discovery;
  onFinish: () => void;
}

/** The reward for a find, the Fact sheet, the Quiz, and then the toast or the finale. */
export function DiscoveryFlow({ discovery, onFinish }: DiscoveryFlowProps): ReactElement {
  const { sculpture, quiz, find } = discovery;
  const { t } = useTranslation();
  const { nextObject } = useProgressSummary();
  const hasSeenFinale = usePreferencesStore((state) => state.hasSeenFinale);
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
    if (find && !nextObject && !hasSeenFinale) {
      router.replace('/finale');
    } else if (find) {
      showToast({
        icon: 'sparkles',
        message: t('hunt.readyToCollect'),
        action: {
          label: t('common.gallery'),
          onPress: () => router.dismissTo('/gallery?section=objects'),
        },
      });
    }
  };

  if (step === 'reward' && find) {
    return (
      <ModalLayer onClose={() => setStep('facts')}>
        <FoundReward object={find.object} origin={find.circle} />
      </ModalLayer>
    );
  }
  if (step === 'quiz' && quiz) {
    return (
      <>
        {/* Hides the camera while one sheet fades out and the next fades in. */}
        <Backdrop variant="presentation" />
        <QuizSheet sculpture={sculpture} quiz={quiz} onClose={finishFlow} />
      </>
    );
  }
  return (
    <FactSheet
      sculpture={sculpture}
      foundObject={find?.object}
      onContinue={quiz ? () => setStep('quiz') : finishFlow}
    />
  );
}
