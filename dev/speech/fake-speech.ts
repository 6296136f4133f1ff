import { LANGUAGES, type Language } from '@/domain/language';
import type { Speech } from '@/services/speech';

const VOICE_LOOKUP_MS = 150;
/** About 150 words a minute. */
const MS_PER_CHARACTER = 65;

export interface FakeSpeech extends Speech {
  /** The utterances that were spoken to their end. */
  spokenTexts: string[];
  getCurrentText(): string | null;
}

interface Utterance {
  text: string;
  resolve: () => void;
}

/** A silent engine that queues utterances and takes as long as a real one. */
export function createFakeSpeech(voiceLanguages: readonly Language[] = LANGUAGES): FakeSpeech {
  const spokenTexts: string[] = [];
  const queue: Utterance[] = [];
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function playFirstUtterance(): void {
    const [{ text, resolve }] = queue;
    timeoutId = setTimeout(() => {
      queue.shift();
      spokenTexts.push(text);
      resolve();
      if (queue.length > 0) {
        playFirstUtterance();
      }
    }, text.length * MS_PER_CHARACTER);
  }

  return {
    spokenTexts,
    getCurrentText: () => queue[0]?.text ?? null,
    async findVoice(language) {
      await new Promise((resolve) => setTimeout(resolve, VOICE_LOOKUP_MS));
      return voiceLanguages.includes(language)
        ? { identifier: `fake-${language}`, language }
        : null;
    },
    speak: (text) =>
      new Promise((resolve) => {
        queue.push({ text, resolve });
        if (queue.length === 1) {
          playFirstUtterance();
        }
      }),
    stop() {
      clearTimeout(timeoutId);
      queue.splice(0).forEach(({ resolve }) => resolve());
    },
  };
}
