import type { floorPlan as english } from '../en/floor-plan';

export const floorPlan: typeof english = {
  title: 'Raumplan',
  floor: 'Etage',
  count: '{{foundCount}}/{{objectCount}} gefunden',
  shortCount: '{{foundCount}}/{{objectCount}}',
  noObjects: 'Nur zum Schauen',
  nextHint: 'Nächster Hinweis',
  startHere: 'Hier starten',
  startHereLabel: 'Hier starten: {{roomName}}',
  captions: {
    tapRoom: 'Tippe auf einen Raum, um dort zuerst zu suchen.',
    chooseRoom: 'Wähle den Raum, in dem du zuerst suchen willst.',
    next: 'Dein nächster Hinweis führt in diesen Raum.',
    nothingHidden: 'In diesem Raum ist nichts mehr versteckt.',
    allFound: 'Du hast alle Räume durchsucht.',
  },
  empty: {
    title: 'Kein Raumplan',
    message: 'Das Bild in jedem Hinweis zeigt dir, welche Skulptur du suchst.',
  },
};
