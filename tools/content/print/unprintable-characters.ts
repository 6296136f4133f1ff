import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { getBilingualTexts } from './drawing';
import { FONT_PATHS } from './font-paths';
import type { PrintJob } from './print-job';

/** Lists the characters of `job` that the typeface lacks. The PDF shows a box for each. */
export function findUnprintableCharacters({ museum, plaques, objects }: PrintJob): string[] {
  const font = createFont(readFileSync(FONT_PATHS.regular)) as Font;
  const texts = [
    ...[museum, ...objects].flatMap((record) => getBilingualTexts(record, 'name')),
    ...plaques.flatMap((plaque) =>
      (['title', 'date', 'room'] as const).flatMap((field) => getBilingualTexts(plaque, field)),
    ),
  ];
  const printableCharacters = String.fromCodePoint(...font.characterSet);
  return [...new Set(texts.join('').replace(/\s/g, ''))].filter(
    (character) => !printableCharacters.includes(character),
  );
}
