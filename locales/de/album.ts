import type { album as english } from '../en/album';

export const album: typeof english = {
  open: 'Zu deinem Album',
  empty: 'Was du scannst, kommt in dein Album.',
  seenCount: '{{seenCount}}/{{totalCount}} gesehen',
  openFloorPlan: 'Raumplan',
  allWorks: 'Alle Werke',
  otherWorks: 'Weitere Werke',
  meetArtist: 'Wer hat das gemacht?',
  artistShapes: 'Zwölf Formen zum Entdecken',
  favorite: 'Lieblingswerk',
  favoriteTile: '{{title}}, Lieblingswerk',
  builtFrom: 'Gebaut aus',
  hiddenShape: 'Eine Form, die du noch nicht gefunden hast',
  stillHidesObject: 'Hier ist noch ein Objekt versteckt',
  notOnDisplay: 'Gerade nicht ausgestellt',
  playQuiz: 'Quiz spielen',
  photoCredit: 'Foto: {{credit}}',
  enlargePhoto: 'Foto groß zeigen',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  unseenTitle: 'Dieses Werk ist noch nicht in deinem Album',
};
