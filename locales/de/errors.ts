import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  writeFailed: 'Noch nicht gespeichert. Ist der Speicher voll?',
  databaseCorrupt: 'Deine Daten sind beschädigt. Speichern geht nicht.',
  erase: 'Löschen',
  eraseFailed: 'Das hat nicht geklappt. Es wurde nichts gelöscht.',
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
    full: 'Der Speicher dieses Geräts ist voll. Gib etwas Platz frei und versuch es noch einmal. Es wurde nichts gelöscht.',
    corrupt:
      'Die gespeicherten Daten sind beschädigt. Hilft ein neuer Versuch nicht, lösche sie und fang neu an.',
    unknown: 'Es wurde nichts gelöscht. Versuch es bitte noch einmal.',
    tooNew:
      'Sie stammen aus einer neueren Version der App. Nach einem Update sind sie wieder da. Es wurde nichts gelöscht.',
    erase: 'Löschen und neu anfangen',
    eraseTitle: 'Alle Funde und Figuren löschen?',
    eraseMessage: 'Das lässt sich nicht rückgängig machen.',
    eraseConfirm: 'Alles löschen',
  },
};
