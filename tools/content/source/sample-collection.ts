import { OBJECT_COUNT } from '@/domain/content';
import { COMPOSITIONS } from '@/tools/art/sculptures/rooms/all-rooms';

const SAMPLE_IDS = new Set(Object.keys(COMPOSITIONS));

/** Each of the sample's texts in the museum sheet holds one of these phrases. */
export const SAMPLE_TEXT_PATTERN =
  /Beispielsammlung|sample collection|Sammlung ist erfunden|collection is invented|Fritzi Fund/i;

/** An edited sample is still the sample as long as its own sculptures can make up a hunt. */
export function isSampleCollection(sculptures: readonly { id: string }[]): boolean {
  return sculptures.filter(({ id }) => SAMPLE_IDS.has(id)).length >= OBJECT_COUNT;
}
