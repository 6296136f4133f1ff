import type { readAloud as english } from '../en/read-aloud';

export const readAloud: typeof english = {
  toggle: 'Vorlesen',
  missingVoice:
    'Auf diesem Gerät fehlt eine deutsche Stimme. Erwachsene können sie in den Einstellungen hinzufügen.',
  failure: 'Das Vorlesen hat nicht geklappt. Tippe noch einmal auf den Lautsprecher.',
};
