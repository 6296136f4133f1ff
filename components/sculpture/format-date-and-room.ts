import type { Sculpture } from '@/domain/content';
import type { useLocalizeField } from '@/locales/use-language';

/** Returns "1952 · Room 2", without whichever of the two the editor omitted. */
export function formatDateAndRoom(
  sculpture: Sculpture,
  localizeField: ReturnType<typeof useLocalizeField>,
): string {
  return [localizeField(sculpture, 'date'), localizeField(sculpture, 'room')]
    .filter(Boolean)
    .join(' · ');
}
