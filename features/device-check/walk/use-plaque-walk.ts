import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useContent } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { getDisplayedSculptures, type Sculpture } from '@/domain/content';
import { useFormats } from '@/features/device-check/use-formats';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

const SLOW_RECOGNITION_MS = 3000;

export interface Plaque {
  sculpture: Sculpture;
  title: string;
  status: 'recognized' | 'slow' | 'pending';
  /** The status, and the recognition time if one was measured. */
  resultText: string;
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
  /** The room last scanned in while it has pending plaques, otherwise the first that has. */
  nextRoom: WalkRoom | undefined;
}

export const isPending = ({ status }: Plaque): boolean => status === 'pending';

function getStatus(recognitionMs: number | null | undefined): Plaque['status'] {
  if (recognitionMs === undefined) {
    return 'pending';
  }
  return recognitionMs !== null && recognitionMs > SLOW_RECOGNITION_MS ? 'slow' : 'recognized';
}

/** Covers the sculptures on display that have a marker. */
export function usePlaqueWalk(): PlaqueWalk {
  const { t } = useTranslation();
  const content = useContent();
  const localizeField = useLocalizeField();
  const { formatSeconds } = useFormats();
  const { recognitionMsById, latestSculptureId } = useStore(useStores().plaqueWalk);

  function getPlaque(sculpture: Sculpture): Plaque {
    const recognitionMs = recognitionMsById[sculpture.id];
    const status = getStatus(recognitionMs);
    const resultText = joinLabels([
      t(`deviceCheck.walk.statuses.${status}`),
      recognitionMs ? formatSeconds(recognitionMs) : '',
    ]);
    return { sculpture, title: localizeField(sculpture, 'title'), status, resultText };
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
  const incompleteRooms = rooms.filter((room) => room.plaques.some(isPending));
  const latestRoom = incompleteRooms.find((room) =>
    room.plaques.some(({ sculpture }) => sculpture.id === latestSculptureId),
  );

  return {
    rooms,
    plaques,
    recognizedCount: plaques.filter((plaque) => !isPending(plaque)).length,
    nextRoom: latestRoom ?? incompleteRooms.at(0),
  };
}
