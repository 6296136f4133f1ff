import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { FONT_PATHS } from './font-paths';

/** Lists the characters of `text` that the typeface lacks. The PDF shows a box for each. */
export function findUnprintableCharacters(text: string): string[] {
  const font = createFont(readFileSync(FONT_PATHS.regular)) as Font;
  const printableCharacters = String.fromCodePoint(...font.characterSet);
  return [...new Set(text.replace(/\s/g, ''))].filter(
    (character) => !printableCharacters.includes(character),
  );
}
