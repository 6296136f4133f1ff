import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage, playSuccessHaptic } from '@/components/feedback';
import { useDependencies } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { findById, type Sculpture } from '@/domain/content';
import type { ProjectedSphere } from '@/domain/figure/projection';
import type { CameraProblem } from '@/hooks/use-ar-camera';
import { useArState } from '@/hooks/use-ar-state';
import { useLocalizeField } from '@/locales/use-language';

import {
  getHuntState,
  isObjectLockedAt,
  type HuntModal,
  type HuntState,
  type Recognition,
} from './hunt-state';

export interface Hunt {
  state: HuntState;
  /** True while a modal or a typed sculpture's photo hides the camera image. */
  isCameraCovered: boolean;
  isWarningVisible: boolean;
  openModal: (modal: HuntModal) => void;
  closeModal: () => void;
  submitPlaqueCode: (sculpture: Sculpture) => void;
  tapObject: (circle: ProjectedSphere | null) => void;
  openCardFacts: () => void;
  /** The card returns only after its marker has been lost and found again. */
  dismissCard: () => void;
}

/** Holds the visitor's two inputs, the modal and the latest recognition, and derives the state. */
export function useHunt(cameraProblem: CameraProblem | null): Hunt {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { arSession, content } = useDependencies();
  const arState = useArState();
  const objectStates = useProgressStore((progress) => progress.objectStates);
  const markSculptureSeen = useProgressStore((progress) => progress.markSculptureSeen);
  const markObjectFound = useProgressStore((progress) => progress.markObjectFound);
  const [modal, setModal] = useState<HuntModal | null>(null);
  const [recognition, setRecognition] = useState<Recognition | null>(null);

  const inputs = { content, objectStates, arState, cameraProblem, modal, recognition };
  const state = getHuntState(inputs);
  const hasTypedObject =
    recognition?.source === 'code' && isObjectLockedAt(inputs, recognition.sculptureId);
  // A visitor who turns away from a sculpture with nothing to find is walking to the next one.
  const [latestMarkerId, setLatestMarkerId] = useState(arState.markerSculptureId);
  if (arState.markerSculptureId !== null && arState.markerSculptureId !== latestMarkerId) {
    setLatestMarkerId(arState.markerSculptureId);
  }
  const isLossExpected =
    arState.trackingWarning !== 'poorLight' &&
    latestMarkerId !== null &&
    !isObjectLockedAt(inputs, latestMarkerId);

  const recognizeMarker = useEffectEvent((sculptureId: string) => {
    markSculptureSeen(sculptureId);
    if (!hasTypedObject) {
      setRecognition({ sculptureId, source: 'marker' });
    }
  });
  useEffect(
    () => arSession.onMarkerTracked((sculptureId) => recognizeMarker(sculptureId)),
    [arSession],
  );

  return {
    state,
    isCameraCovered: modal !== null || hasTypedObject,
    isWarningVisible: arState.trackingWarning !== null && !isLossExpected,
    openModal: setModal,

    closeModal() {
      if (modal?.type === 'discovery' && modal.sculpture.id === recognition?.sculptureId) {
        setRecognition(null);
      }
      setModal(null);
    },

    submitPlaqueCode({ id }) {
      markSculptureSeen(id);
      setRecognition({ sculptureId: id, source: 'code' });
      setModal(null);
    },

    tapObject(circle) {
      if (state.type === 'tappable') {
        const { sculpture, object } = state;
        markObjectFound(object.id);
        playSuccessHaptic();
        announceMessage(t('facts.found', { name: localizeField(object, 'name') }));
        const quiz = findById(content.quizzes, sculpture.quizId);
        setModal({ type: 'discovery', sculpture, quiz, find: { object, circle } });
      }
    },

    openCardFacts() {
      if (state.type === 'card') {
        const { sculpture, foundObject } = state;
        const quiz = foundObject ? undefined : findById(content.quizzes, sculpture.quizId);
        setModal({ type: 'discovery', sculpture, quiz });
      }
    },

    dismissCard: () => setRecognition(null),
  };
}
