import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  writeFailed: 'Noch nicht gespeichert. Ist dein Speicher voll?',
  goHome: 'Zurück zum Start',
  unknownRoute: {
    title: 'Hier ist nichts versteckt',
    message: 'Diese Seite gibt es nicht. Deine Funde und Figuren sind sicher.',
  },
  render: {
    title: 'Etwas ist schiefgegangen',
    message:
      'Diese Seite ließ sich nicht anzeigen. Deine gespeicherten Funde und Figuren sind sicher.',
  },
  storage: {
    title: 'Deine Funde und Figuren lassen sich nicht öffnen',
    unreadable:
      'Es wurde nichts gelöscht. Gib auf dem Gerät etwas Speicher frei und versuch es noch einmal.',
    tooNew:
      'Sie stammen aus einer neueren Version von Findling. Aktualisiere die App, dann sind sie wieder da. Es wurde nichts gelöscht.',
    erase: 'Löschen und neu anfangen',
    eraseTitle: 'Alle Funde und Figuren löschen?',
    eraseMessage: 'Das lässt sich nicht rückgängig machen.',
    eraseConfirm: 'Alles löschen',
  },
};
