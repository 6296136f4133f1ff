import addAnimation from '@/assets/lottie/tutorial_build_1.lot';
import joinAnimation from '@/assets/lottie/tutorial_build_2.lot';
import shapeAnimation from '@/assets/lottie/tutorial_build_3.lot';
import signAnimation from '@/assets/lottie/tutorial_build_4.lot';
import artistAnimation from '@/assets/lottie/tutorial_search_1.lot';
import hintAnimation from '@/assets/lottie/tutorial_search_2.lot';
import scanAnimation from '@/assets/lottie/tutorial_search_3.lot';
import collectAnimation from '@/assets/lottie/tutorial_search_4.lot';
import type { AssetId } from '@/domain/content';
import type { TutorialTopic } from '@/domain/preferences';
import type { tutorial } from '@/locales/en';

export interface TutorialCardContent {
  textKey: keyof typeof tutorial.cards;
  animation: AssetId;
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
