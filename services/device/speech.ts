import {
  getAvailableVoicesAsync,
  speak,
  stop,
  VoiceQuality,
  type Voice as DeviceVoice,
} from 'expo-speech';

import type { Language } from '@/domain/language';
import type { Speech } from '@/services/speech';

const PREFERRED_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

/** The voice list has no network flag. Google's engine marks such voices in their identifier. */
const NETWORK_VOICE = /network/i;
/** iOS lists sound-effect and robotic voices, such as "Bells", beside its ordinary ones. */
const NOVELTY_VOICE = /^com\.apple\.(speech\.synthesis|eloquence)\./;
/** Google's aliases, such as "de-DE-language", leave the choice of voice to the engine. */
const ALIAS_VOICE = /-language$/;

function isUsableVoice({ identifier, language: locale }: DeviceVoice, language: Language): boolean {
  return (
    locale.split('-')[0] === language &&
    ![NETWORK_VOICE, NOVELTY_VOICE, ALIAS_VOICE].some((pattern) => pattern.test(identifier))
  );
}

function getVoiceScore(voice: DeviceVoice, language: Language): number {
  const localeScore = voice.language === PREFERRED_LOCALES[language] ? 2 : 0;
  const qualityScore = voice.quality === VoiceQuality.Enhanced ? 1 : 0;
  return localeScore + qualityScore;
}

export const deviceSpeech: Speech = {
  async findVoice(language) {
    const [bestVoice] = (await getAvailableVoicesAsync())
      .filter((voice) => isUsableVoice(voice, language))
      .sort((first, second) => getVoiceScore(second, language) - getVoiceScore(first, language));
    return bestVoice ? { identifier: bestVoice.identifier, language } : null;
  },

  speak(text, { identifier, language }) {
    return new Promise((resolve, reject) =>
      speak(text, {
        voice: identifier,
        // Android passes this string to Locale() whole, so it must have no region.
        language,
        // On iOS, keeps speech out of the recording session that Viro activates.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: (error) => reject(error),
      }),
    );
  },

  stop: () => void stop(),
};
