import { useContent } from '@/context/dependencies-context';
import { findById } from '@/domain/content';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

/** Returns "Room 2 · Birds", only "Room 2" for a room without a theme, and "" for null. */
export function useRoomName(roomId: string | null): string {
  const localizeField = useLocalizeField();
  const room = findById(useContent().rooms, roomId);
  return room ? joinLabels([localizeField(room, 'label'), localizeField(room, 'name')]) : '';
}
