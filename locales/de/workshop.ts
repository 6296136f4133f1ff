import type { workshop as english } from '../en/workshop';

export const workshop: typeof english = {
  undo: 'Rückgängig',
  redo: 'Wiederholen',
  finish: 'Fertig',
  finishNeedsPart: 'Deine Figur braucht mindestens ein Teil.',
  mode: { label: 'Ansicht', stage: '3D', ar: 'AR' },
  useStage: 'In 3D bauen',
  saveStatus: { idle: 'Gespeichert', writing: 'Wird gespeichert', failed: 'Nicht gespeichert' },
  partCount: '{{partCount}}/{{maxPartCount}} Teile',
  firstPartHint: 'Tippe unten auf ein Objekt',

  parts: 'Teile',
  duplicate: 'Kopieren',
  mirror: 'Spiegeln',
  surface: 'Oberfläche',
  delete: 'Löschen',
  enlarge: 'Vergrößern',
  shrink: 'Verkleinern',
  scale: '{{scale, number}}×',
  addObject: '{{name}} hinzufügen',
  originalSurface: 'Original',
  wholeFigure: 'Für die ganze Figur',

  removedObject: 'Form',
  partAdded: '{{name}} hinzugefügt',
  partRemoved: '{{name}} entfernt',
  joinedTo: 'Verbunden mit {{name}}',
  notJoined: 'Nicht verbunden',

  tools: { label: 'Werkzeug', move: 'Bewegen', rotate: 'Drehen', join: 'Aufsetzen' },
  stackOn: 'Auf {{name}} setzen',
  noJoinTarget: 'Es gibt kein anderes Teil, auf das du dieses setzen kannst.',
  reachLimit: 'Weiter geht es in diese Richtung nicht.',
  steps: {
    right: {
      caption: 'Links · rechts',
      decrease: 'Nach links bewegen',
      increase: 'Nach rechts bewegen',
    },
    up: { caption: 'Runter · hoch', decrease: 'Nach unten bewegen', increase: 'Nach oben bewegen' },
    forward: {
      caption: 'Nah · fern',
      decrease: 'Nach vorn bewegen',
      increase: 'Nach hinten bewegen',
    },
    roll: { caption: 'Neigen', decrease: 'Nach links neigen', increase: 'Nach rechts neigen' },
    pitch: { caption: 'Kippen', decrease: 'Nach hinten kippen', increase: 'Nach vorn kippen' },
    yaw: { caption: 'Wenden', decrease: 'Nach links wenden', increase: 'Nach rechts wenden' },
  },

  refusals: {
    noSelection: 'Wähle zuerst ein Teil aus.',
    partLimit: 'Deine Figur hat 40 Teile. Entferne eins, um Platz zu schaffen.',
    objectLocked: 'Dieses Objekt ist nicht in deiner Sammlung. Darum kannst du es nicht kopieren.',
    hiddenReflection: 'Das Spiegelbild wäre verdeckt. Schiebe das Teil zuerst zur Seite.',
    lastPart: 'Ein signiertes Werk behält mindestens ein Teil. Löschen kannst du es im Atelier.',
    minScale: 'Kleiner geht dieses Teil nicht.',
    maxScale: 'Größer geht dieses Teil nicht.',
  },

  emptyTray: {
    title: 'Finde zuerst Objekte',
    find: 'Kunst braucht Material. Deines ist in den Skulpturen versteckt.',
    collect: 'Du hast schon etwas gefunden. Sammle es in der Galerie ein, um damit zu bauen.',
  },
  floor: {
    searching: {
      title: 'Richte die Kamera auf den Boden',
      message: 'Bewege dein Gerät langsam, bis ein Ring erscheint.',
    },
    detected: {
      title: 'Hier ist Platz',
      message: 'Deine Figur steht gleich in diesem Ring.',
    },
    confirm: 'Hier bauen',
    replace: 'Neu platzieren',
  },
};
