import { getLocalizedText, LANGUAGES } from '@/domain/language';

import { findUnprintableCharacters } from '../print/unprintable-characters';
import type { Problem, ProblemLocation } from '../problem';
import type { ContentSource } from '../source/content-source';

interface PrintedCell {
  location: ProblemLocation;
  text: string;
}

/** Reports each character that would print as a box, at the first cell that holds it. */
export function checkPlaqueTexts(source: ContentSource): Problem[] {
  const cells = listPrintedCells(source);
  return findUnprintableCharacters(cells.map(({ text }) => text).join('')).flatMap((character) =>
    cells
      .filter(({ text }) => text.includes(character))
      .slice(0, 1)
      .map(({ location }) => ({
        ...location,
        message: `The typeface of the plaques has no "${character}".`,
        remedy: 'Replace it with Latin letters or ordinary punctuation.',
      })),
  );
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
