import type { Speech } from '@/services/speech';

import { createFakeSpeech } from './fake-speech';

/** Speaks with the browser's on-device voice. Without one, it keeps the pace in silence. */
export function createBrowserSpeech(): Speech {
  const silentSpeech = createFakeSpeech();

  return {
    findVoice: silentSpeech.findVoice,
    speak(text, voice) {
      const browserVoice = speechSynthesis
        .getVoices()
        .find(({ lang, localService }) => localService && lang.startsWith(voice.language));
      if (!browserVoice) {
        return silentSpeech.speak(text, voice);
      }
      return new Promise((resolve) => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.voice = browserVoice;
        // A cancelled utterance ends with an error event.
        utterance.onend = utterance.onerror = () => resolve();
        speechSynthesis.speak(utterance);
      });
    },
    stop() {
      silentSpeech.stop();
      speechSynthesis.cancel();
    },
  };
}
