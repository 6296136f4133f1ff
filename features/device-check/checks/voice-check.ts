import { LANGUAGES } from '@/domain/language';

import type { CheckContext } from './check-context';
import { createResult, type CheckResult } from './check-result';

export async function checkVoices({ speech }: CheckContext): Promise<CheckResult> {
  const voices = await Promise.all(LANGUAGES.map((language) => speech.findVoice(language)));
  const missingLanguages = LANGUAGES.filter((_, index) => voices[index] === null);
  const voiceCount = LANGUAGES.length - missingLanguages.length;
  const missingVoice = voiceCount === 0 ? 'all' : missingLanguages.at(0);
  return createResult(
    { type: 'voices', voiceCount, languageCount: LANGUAGES.length },
    missingVoice ? `voiceMissing_${missingVoice}` : null,
  );
}
