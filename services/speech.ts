import type { Language } from '@/domain/language';

interface Voice {
  identifier: string;
  language: Language;
}

/** Text to speech. An utterance always names its voice, so that the engine picks no network voice. */
export interface Speech {
  /** Null when no on-device voice speaks `language`. */
  findVoice(language: Language): Promise<Voice | null>;
  /** Resolves when `text` has been spoken or stopped, and rejects when the engine fails. */
  speak(text: string, voice: Voice): Promise<void>;
  stop(): void;
}
