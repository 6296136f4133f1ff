import type { AnimationObject } from 'lottie-react-native';

import addAnimation from '@/assets/lottie/tutorial_build_1.json';
import joinAnimation from '@/assets/lottie/tutorial_build_2.json';
import shapeAnimation from '@/assets/lottie/tutorial_build_3.json';
import signAnimation from '@/assets/lottie/tutorial_build_4.json';
import artistAnimation from '@/assets/lottie/tutorial_search_1.json';
import hintAnimation from '@/assets/lottie/tutorial_search_2.json';
import scanAnimation from '@/assets/lottie/tutorial_search_3.json';
import collectAnimation from '@/assets/lottie/tutorial_search_4.json';
import type { TutorialTopic } from '@/domain/preferences';
import type { tutorial } from '@/locales/en';

export interface TutorialCardContent {
  textKey: keyof typeof tutorial.cards;
  animation: AnimationObject;
}

export const TUTORIAL_CARDS: Record<TutorialTopic, TutorialCardContent[]> = {
  search: [
    { textKey: 'artist', animation: artistAnimation },
    { textKey: 'hint', animation: hintAnimation },
    { textKey: 'scan', animation: scanAnimation },
    { textKey: 'collect', animation: collectAnimation },
  ],
  build: [
    { textKey: 'add', animation: addAnimation },
    { textKey: 'join', animation: joinAnimation },
    { textKey: 'shape', animation: shapeAnimation },
    { textKey: 'sign', animation: signAnimation },
  ],
};
