import type { Sculpture } from '@/domain/content';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

import { useRoomName } from './use-room-name';

/** Returns "1952 · Room 2 · Birds", without the parts that the editor omitted. */
export function useDateAndRoom(sculpture: Sculpture): string {
  const localizeField = useLocalizeField();
  return joinLabels([localizeField(sculpture, 'date'), useRoomName(sculpture.roomId)]);
}
