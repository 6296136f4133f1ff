import { OBJECT_COUNT } from '@/domain/content';
import { COMPOSITIONS } from '@/tools/art/sculptures/rooms/all-rooms';

const SAMPLE_IDS = new Set(Object.keys(COMPOSITIONS));

/** Each of the sample's texts in the museum sheet holds one of these phrases. */
export const SAMPLE_TEXT_PATTERN =
  /Beispielsammlung|sample collection|Sammlung ist erfunden|collection is invented|Fritzi Fund/i;

/**
 * An edited sample is still the sample as long as it has its name and its own sculptures can make up
 * a hunt. The ids alone do not tell: an editor may type other works over the sample's rows.
 */
export function isSampleCollection(
  museumName: string,
  sculptures: readonly { id: string }[],
): boolean {
  const sampleSculptureCount = sculptures.filter(({ id }) => SAMPLE_IDS.has(id)).length;
  return SAMPLE_TEXT_PATTERN.test(museumName) && sampleSculptureCount >= OBJECT_COUNT;
}
