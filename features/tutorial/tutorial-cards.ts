import type { AnimationObject } from 'lottie-react-native';

import addAnimation from '@/assets/lottie/tutorial_add.json';
import artistAnimation from '@/assets/lottie/tutorial_artist.json';
import collectAnimation from '@/assets/lottie/tutorial_collect.json';
import hintAnimation from '@/assets/lottie/tutorial_hint.json';
import mirrorAnimation from '@/assets/lottie/tutorial_mirror.json';
import orbitAnimation from '@/assets/lottie/tutorial_orbit.json';
import scanAnimation from '@/assets/lottie/tutorial_scan.json';
import signAnimation from '@/assets/lottie/tutorial_sign.json';
import transformAnimation from '@/assets/lottie/tutorial_transform.json';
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
    { textKey: 'transform', animation: transformAnimation },
    { textKey: 'mirror', animation: mirrorAnimation },
    { textKey: 'orbit', animation: orbitAnimation },
    { textKey: 'sign', animation: signAnimation },
  ],
};
