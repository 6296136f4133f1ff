import { useEffect } from 'react';

import { useNarrationStore } from '@/context/narration-context';
import { useLanguage } from '@/locales/use-language';

import { useIsScreenVisible } from './use-is-screen-visible';

/**
 * While read aloud is on, speaks `texts` when the calling view appears and whenever they change.
 * Pass an empty array while the view is covered, and never a text that a visitor typed.
 * Advice that appears by itself passes `isDeferred`, so that it cuts no riddle short.
 */
export function useReadAloud(texts: readonly string[], { isDeferred = false } = {}): void {
  const language = useLanguage();
  const isVisible = useIsScreenVisible();
  const addPassage = useNarrationStore((state) => state.addPassage);
  // Compared by value, so that callers can build the array during render.
  const textsJson = JSON.stringify(texts.filter((text) => text !== ''));

  useEffect(() => {
    const passageTexts: string[] = JSON.parse(textsJson);
    if (isVisible && passageTexts.length > 0) {
      return addPassage({ texts: passageTexts, language, isDeferred });
    }
  }, [addPassage, isDeferred, isVisible, language, textsJson]);
}
