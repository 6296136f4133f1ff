import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/domain/language';
import { splitSentences } from '@/domain/sentences';
import type { Speech } from '@/services/speech';

/** The texts of one view, in the order in which they are spoken. */
interface Passage {
  texts: readonly string[];
  language: Language;
  /** True waits until the other passages have been read, instead of interrupting them. */
  isDeferred?: boolean;
}

export interface NarrationState {
  currentSentence: { text: string; sentenceIndex: number } | null;
  /** The returned function removes `passage` and stops it. */
  addPassage: (passage: Passage) => () => void;
  /** Switching on reads the latest passage from its start. */
  setIsEnabled: (isEnabled: boolean) => void;
}

interface NarrationDependencies {
  speech: Speech;
  onMissingVoice: () => void;
  onError: (error: unknown) => void;
}

/** Reads the latest passage that has not been started, one sentence per utterance. */
export function createNarrationStore({
  speech,
  onMissingVoice,
  onError,
}: NarrationDependencies): StoreApi<NarrationState> {
  return createStore<NarrationState>((set) => {
    let isEnabled = false;
    let visiblePassages: Passage[] = [];
    let pendingPassages: Passage[] = [];
    // A new object per playback, so that an interrupted one can tell that it was replaced.
    let activePlayback: { passage: Passage } | null = null;

    async function playPassage(playback: { passage: Passage }): Promise<void> {
      const { passage } = playback;
      const voice = await speech.findVoice(passage.language);
      if (activePlayback !== playback) {
        return;
      }
      pendingPassages = pendingPassages.filter((other) => other !== passage);
      if (!voice) {
        onMissingVoice();
        return;
      }
      for (const text of passage.texts) {
        for (const [sentenceIndex, sentence] of splitSentences(text).entries()) {
          set({ currentSentence: { text, sentenceIndex } });
          await speech.speak(sentence.trim(), voice);
          if (activePlayback !== playback) {
            return;
          }
        }
      }
      playNextPassage();
    }

    function stopPlayback(): void {
      if (activePlayback) {
        activePlayback = null;
        speech.stop();
        set({ currentSentence: null });
      }
    }

    function playNextPassage(): void {
      stopPlayback();
      const passage = pendingPassages.at(-1);
      if (isEnabled && passage) {
        activePlayback = { passage };
        playPassage(activePlayback).catch((error: unknown) => {
          stopPlayback();
          onError(error);
        });
      }
    }

    return {
      currentSentence: null,
      addPassage(passage) {
        visiblePassages = [...visiblePassages, passage];
        pendingPassages = passage.isDeferred
          ? [passage, ...pendingPassages]
          : [...pendingPassages, passage];
        if (!passage.isDeferred || !activePlayback) {
          playNextPassage();
        }
        return () => {
          visiblePassages = visiblePassages.filter((other) => other !== passage);
          pendingPassages = pendingPassages.filter((other) => other !== passage);
          if (activePlayback?.passage === passage) {
            playNextPassage();
          }
        };
      },
      setIsEnabled(nextIsEnabled) {
        isEnabled = nextIsEnabled;
        pendingPassages = visiblePassages.slice(-1);
        playNextPassage();
      },
    };
  });
}
