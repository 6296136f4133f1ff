import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  tutorials: 'Anleitungen',
  privacy: 'Datenschutz',
  privacyTitle: 'Deine Werke bleiben bei dir',
  privacyNote:
    'Die App sammelt keine Daten und sendet nichts. Deine Funde, Quizantworten, Figuren und eingetippten Namen bleiben auf diesem Gerät. Das Kamerabild wird nie gespeichert.',
  arCoreNotice:
    'Diese App nutzt die Google Play-Dienste für AR (ARCore). Sie werden von Google bereitgestellt und unterliegen der Datenschutzerklärung von Google: policies.google.com/privacy',
  aboutSection: 'Über die App',
  about: 'Museum und Impressum',
  imprint: 'Impressum',
  accessibility: 'Erklärung zur Barrierefreiheit',
  imageCredits: 'Bildnachweise',
  licenses: 'Lizenzen',
  licensesIntroduction: 'Die App nutzt diese Open-Source-Bibliotheken und Schriften.',
  staff: 'Für das Museumsteam',
  loanMode: 'Leihmodus',
  loanModeDescription:
    'Für Geräte, die das Museum verleiht. Auf der Startseite steht „Nächster Gast“, und nach 30 Minuten Pause fragt die App „Bist du es noch?“',
  version: 'Version {{version}}',
  reset: {
    action: 'Fortschritt zurücksetzen',
    progressTitle: 'Fortschritt zurücksetzen?',
    progressMessage:
      'Alle zwölf Objekte verstecken sich wieder, deine Quizantworten und dein Album werden gelöscht.',
    progressConfirm: 'Zurücksetzen',
    creations: {
      title: 'Auch deine Werke löschen?',
      message:
        'Das Löschen lässt sich nicht rückgängig machen. Danach ist das Gerät bereit für den nächsten Besuch.',
      delete: 'Werke löschen',
      keep: 'Werke behalten',
    },
    visitor: {
      title: 'Auch alles andere zurücksetzen?',
      message:
        'Sprache und Künstlername werden gelöscht. Danach ist das Gerät bereit für den nächsten Besuch.',
      delete: 'Alles zurücksetzen',
      keep: 'Nur den Fortschritt',
    },
    completed: 'Fortschritt zurückgesetzt.',
    completedWithCreations: 'Fortschritt zurückgesetzt. Deine Werke sind noch im Atelier.',
  },
};
