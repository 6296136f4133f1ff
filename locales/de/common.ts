import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Findling',
  language: 'Sprache',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  continue: 'Weiter',
  done: 'Fertig',
  skip: 'Überspringen',
  showMore: 'Mehr zeigen',
  retry: 'Noch mal',
  openSettings: 'Einstellungen öffnen',
  home: 'Start',
  hunt: 'Suche',
  gallery: 'Galerie',
  workshop: 'Werkstatt',
  studio: 'Atelier',
  settings: 'Einstellungen',
  foundCount: '{{foundCount}}/12 gefunden',
  collectedCount: '{{collectedCount}}/12 gesammelt',
  allFound: 'Alles gefunden – ab in die Werkstatt',
};
