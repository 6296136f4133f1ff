import type { ending as english } from '../en/ending';

export const ending: typeof english = {
  title: 'Du hast alle gefunden!',
  subtitle: 'Du hast ein Auge für Kunst.',
  ofAllFound: 'von 12',
  objectsFound: 'Objekte gefunden',
  sculpturesSeen: 'Skulpturen gesehen',
  quizzesRight_one: 'Quizfrage sofort richtig',
  quizzesRight_other: 'Quizfragen sofort richtig',
  collectInGallery_one: 'In der Galerie sammeln',
  collectInGallery_other: 'In der Galerie sammeln',
  collectFirstMessage_one: 'Sammle ihn dort ein, dann kannst du damit bauen.',
  collectFirstMessage_other: 'Sammle sie dort ein, dann kannst du damit bauen.',
  openGallery: 'Zur Galerie',
  buildAnyway: 'Weiter zur Werkstatt',
};
