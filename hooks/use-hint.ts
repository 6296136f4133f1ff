import { useTranslation } from 'react-i18next';

import { useContent } from '@/context/dependencies-context';
import { getById, type CollectibleObject, type Sculpture } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

import { useRoomName } from './use-room-name';

/** What a visitor may know about a locked object, in the current language. */
export interface Hint {
  sculpture: Sculpture;
  /** Empty when the sculpture has no room. */
  roomName: string;
  clue: string;
  /** The clue as an instruction: "Look for: A tall bird". */
  lookFor: string;
  riddle: string;
}

export function useHint(object: CollectibleObject): Hint {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const roomName = useRoomName(sculpture.roomId);
  const clue = localizeField(object, 'clue');

  return {
    sculpture,
    roomName,
    clue,
    lookFor: t('home.lookFor', { clue }),
    riddle: localizeField(object, 'hint'),
  };
}
