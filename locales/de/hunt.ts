import type { hunt as english } from '../en/hunt';

export const hunt: typeof english = {
  cameraAccess: {
    hunt: {
      title: 'Die Suche braucht deine Kamera',
      message: 'Die App erkennt damit die Skulpturen. Kein Bild wird gespeichert oder verschickt.',
    },
    workshop: {
      title: 'AR braucht deine Kamera',
      message:
        'Die App stellt damit deine Figur in den Raum. Kein Bild wird gespeichert oder verschickt.',
    },
    denied:
      'Der Kamerazugriff ist aus. Schalte ihn in den Einstellungen ein. Kein Bild wird gespeichert.',
    request: 'Kamera einschalten',
  },
  unsupported: {
    title: 'Zum Scannen brauchst du ein unterstütztes Gerät',
    message:
      'Du kannst trotzdem alle 12 Objekte finden: Gib die Nummer vom Schild der Skulptur ein.',
  },
  startFailure: {
    title: 'Die Kamera ist nicht gestartet',
    message: 'Schließ andere Apps, die die Kamera nutzen, und versuch es noch einmal.',
    messageAndroid:
      'Installiere oder aktualisiere „Google Play-Dienste für AR“, schließ andere Kamera-Apps und versuch es noch einmal.',
  },
  starting: 'Kamera startet …',
  searching: 'Ziele auf das Schild',
  preparing: 'Schilder laden · {{readyMarkerCount}}/{{markerCount}}',
  preparingShort: 'Lädt …',
  coaching: {
    title: 'Füll den Rahmen mit dem Muster',
    message: 'Geh näher heran und halte still.',
    preparingMessage: 'Geh näher. Manche Schilder laden noch.',
    typeNumber: 'Nummer eingeben',
  },
  stabilizing: 'Halte still …',
  trackingWarning: 'Geh näher heran / mehr Licht',
  glowingObject: 'Leuchtendes Objekt',
  tapObject: 'Objekt antippen',
  objectAppeared: 'Bei {{title}} ist etwas versteckt. Tippe auf das Objekt.',
  noObject: 'Kein Objekt hier – such\u00A0weiter',
  inAlbum: 'Jetzt im Album.',
  alreadyFound: 'Schon gefunden: {{name}}',
  readMore: 'Weiterlesen',
  dismissCard: 'Alles klar',
  readyToCollect: 'Sammle das Objekt in der Galerie ein',
  collectFirst: 'Erst sammeln',
  opensHint: 'Öffnet den ganzen Hinweis',
  keepSearching: 'Weitersuchen',
  plaqueCode: {
    open: 'Nummer vom Schild eingeben',
    openFromNotice: 'Nummer eingeben',
    title: 'Nummer',
    instruction: 'Gib die vier Ziffern vom Schild ein.',
    enteredDigits: 'Bisher eingegeben: {{digits}}',
    noDigits: 'Noch nichts eingegeben',
    deleteDigit: 'Letzte Ziffer löschen',
    clear: 'Neu',
    mistyped: 'Die Nummer stimmt nicht ganz. Tippe\u00A0auf\u00A0„Neu“.',
    unknown: 'Diese Nummer gibt es nicht. Tippe\u00A0auf\u00A0„Neu“.',
  },
};
