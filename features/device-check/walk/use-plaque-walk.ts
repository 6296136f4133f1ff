import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContent } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { getDisplayedSculptures, type Sculpture } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

/** A plaque that takes longer than this makes a child give up. */
const SLOW_RECOGNITION_MS = 3000;

type PlaqueStatus = 'recognized' | 'slow' | 'missing';

export interface Plaque {
  sculpture: Sculpture;
  status: PlaqueStatus;
  /** Null when missing, or recognised while the markers were still being registered. */
  recognitionMs: number | null;
}

export interface WalkRoom {
  id: string | null;
  label: string;
  /** The room's theme, or an empty string. */
  name: string;
  plaques: Plaque[];
}

interface PlaqueWalk {
  rooms: WalkRoom[];
  /** In the order of `rooms`. */
  plaques: Plaque[];
  recognizedCount: number;
  /** The room last scanned in while it has missing plaques, otherwise the first that has. */
  nextRoom: WalkRoom | undefined;
}

export const isMissing = ({ status }: Plaque): boolean => status === 'missing';

/** Covers the sculptures on display that have a marker. */
export function usePlaqueWalk(): PlaqueWalk {
  const { t } = useTranslation();
  const content = useContent();
  const localizeField = useLocalizeField();
  const { recognitionMsById, latestSculptureId } = useStore(useStores().plaqueWalk);

  function getPlaque(sculpture: Sculpture): Plaque {
    const recognitionMs = recognitionMsById[sculpture.id];
    if (recognitionMs === undefined) {
      return { sculpture, status: 'missing', recognitionMs: null };
    }
    const isSlow = recognitionMs !== null && recognitionMs > SLOW_RECOGNITION_MS;
    return { sculpture, status: isSlow ? 'slow' : 'recognized', recognitionMs };
  }

  const sculptures = getDisplayedSculptures(content).filter(({ markerImage }) => markerImage);
  const rooms = [...content.rooms, null]
    .map((room) => ({
      id: room?.id ?? null,
      label: room ? localizeField(room, 'label') : t('deviceCheck.walk.withoutRoom'),
      name: room ? localizeField(room, 'name') : '',
      plaques: sculptures.filter(({ roomId }) => roomId === (room?.id ?? null)).map(getPlaque),
    }))
    .filter((room) => room.plaques.length > 0);
  const plaques = rooms.flatMap((room) => room.plaques);
  const incompleteRooms = rooms.filter((room) => room.plaques.some(isMissing));
  const latestRoom = incompleteRooms.find((room) =>
    room.plaques.some(({ sculpture }) => sculpture.id === latestSculptureId),
  );

  return {
    rooms,
    plaques,
    recognizedCount: plaques.filter((plaque) => !isMissing(plaque)).length,
    nextRoom: latestRoom ?? incompleteRooms.at(0),
  };
}
