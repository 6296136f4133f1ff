import { getLocalizedText, LANGUAGES } from '@/domain/language';

import { findUnprintableCharacters } from '../print/unprintable-characters';
import type { Problem } from '../problem';
import type { ContentSource, PlaqueSculpture } from '../source/content-source';

/** Reports each character that would print as a box, at the first cell that holds it. */
export function checkPlaqueTexts(source: ContentSource<PlaqueSculpture>): Problem[] {
  const plaques = source.sculptures.map((row) => ({ ...row, sculptureId: row.id, marker: null }));
  return findUnprintableCharacters({ ...source, plaques }).map((character) =>
    describeUnprintableCharacter(character, source),
  );
}

function describeUnprintableCharacter(
  character: string,
  { sculptures, objects }: ContentSource,
): Problem {
  const printedCells = LANGUAGES.flatMap((language) => [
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
  // The museum's name is the only other printed text.
  const location = printedCells.find(({ text }) => text.includes(character))?.location ?? {
    file: 'museum.csv',
  };
  return {
    ...location,
    message: `The typeface of the plaques has no "${character}".`,
    remedy: 'Replace it with Latin letters or ordinary punctuation.',
  };
}
