import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

import { getLocalizedText, LANGUAGES } from '@/domain/language';

import { FONT_PATHS } from '../print/font-paths';
import type { Problem, ProblemLocation } from '../problem';
import type { ContentSource } from '../source/content-source';

interface PrintedCell {
  location: ProblemLocation;
  text: string;
}

/** Reports each character that would print as a box, at the first cell that holds it. */
export function checkPlaqueTexts(source: ContentSource): Problem[] {
  const font = createFont(readFileSync(FONT_PATHS.regular)) as Font;
  const skippedCharacters = new Set(String.fromCodePoint(...font.characterSet));
  const problems: Problem[] = [];
  for (const { location, text } of listPrintedCells(source)) {
    for (const character of text.replace(/\s/g, '')) {
      if (!skippedCharacters.has(character)) {
        skippedCharacters.add(character);
        const message = `The typeface of the plaques has no "${character}".`;
        const remedy = 'Replace it with Latin letters or ordinary punctuation.';
        problems.push({ ...location, message, remedy });
      }
    }
  }
  return problems;
}

function listPrintedCells({ sculptures, objects, museum }: ContentSource): PrintedCell[] {
  const localizedCells = LANGUAGES.flatMap((language) => [
    ...(['title', 'date', 'room'] as const).flatMap((field) =>
      sculptures.map((row) => ({
        location: { ...row.location, column: `${field}_${language}` },
        text: getLocalizedText(row, field, language),
      })),
    ),
    ...objects.map((row) => ({
      location: { ...row.location, column: `name_${language}` },
      text: getLocalizedText(row, 'name', language),
    })),
  ]);
  const creditCells = sculptures
    .filter(({ markerOrigin }) => markerOrigin === 'generated')
    .map((row) => ({
      location: { ...row.location, column: 'photo_credit' },
      text: row.photoCredit,
    }));
  const museumCell = {
    location: { file: 'museum sheet' },
    text: museum.nameDe + museum.nameEn + museum.appName,
  };
  return [...localizedCells, ...creditCells, museumCell];
}
