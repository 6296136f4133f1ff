import type { deviceCheck as english } from '../en/device-check';

const VOICE_REMEDY =
  'Lade eine in den Einstellungen zur Sprachausgabe. Alles andere geht auch ohne.';

export const deviceCheck: typeof english = {
  title: 'Gerätetest',
  running: 'Test läuft …',
  verdict: '{{passedCount}} von {{checkCount}} bestanden',
  runAgain: 'Noch mal',
  needs: 'Braucht „{{prerequisite}}“',
  stage: {
    wait: 'Das dauert etwa eine Minute und ändert keine Funde oder Figuren.',
    ar: 'Halte das Gerät hoch und richte es in den Raum.',
  },
  checks: {
    storage: 'Speicher',
    preferences: 'Einstellungen',
    models: 'Modelle',
    frameRate: '3D',
    thumbnail: 'Vorschaubild',
    voices: 'Stimmen',
    camera: 'Kamera',
    arStart: 'AR-Start',
    markers: 'Marker',
  },
  statuses: {
    waiting: 'Wartet',
    running: 'Läuft',
    passed: 'Bestanden',
    failed: 'Fehler',
    skipped: 'Nicht geprüft',
  },
  measurements: {
    roundTrip: 'Schreiben, lesen',
    models: '{{modelCount}} geladen',
    parts: '{{partCount}} Teile',
    frameRate: '{{framesPerSecond}}\u00A0fps',
    coverage: '{{percent}}\u00A0% gefüllt',
    voices: '{{voiceCount}} von {{languageCount}} Sprachen',
    cameraAccess: 'Erlaubt',
    arStart: 'Erstes Bild',
    markers: '{{readyMarkerCount}} von {{markerCount}}',
    perMarker: 'je {{duration}}',
  },
  failures: {
    storageFull: {
      cause: 'Der Speicher des Geräts ist voll.',
      remedy: 'Lösch Fotos, Videos oder andere Apps.',
    },
    storageCorrupt: {
      cause: 'Die gespeicherten Daten sind beschädigt.',
      remedy: 'Setz in den Einstellungen den Fortschritt zurück und lösch auch alles andere.',
    },
    notSaved: {
      cause: 'Das Gerät hat einen Testwert nicht gespeichert.',
      remedy: 'Gib Speicher frei und starte das Gerät neu.',
    },
    modelsUnreadable: {
      cause: 'Die 3D-Objekte ließen sich nicht laden.',
      remedy: 'Gib Speicher frei. Hilft das nicht, installiere die App neu.',
    },
    frameRateLow: {
      cause: 'Große Figuren werden ruckeln.',
      remedy: 'Schalte den Sparmodus aus, schließ andere Apps und lass das Gerät abkühlen.',
    },
    thumbnailBlank: {
      cause: 'Das gespeicherte Bild zeigt keine Figur.',
      remedy: 'Figuren werden trotzdem gespeichert. Schick der App-Betreuung einen Screenshot.',
    },
    voiceMissing_de: { cause: 'Es ist keine deutsche Stimme installiert.', remedy: VOICE_REMEDY },
    voiceMissing_en: { cause: 'Es ist keine englische Stimme installiert.', remedy: VOICE_REMEDY },
    voiceMissing_all: {
      cause: 'Es ist keine deutsche oder englische Stimme installiert.',
      remedy: VOICE_REMEDY,
    },
    unsupported: {
      cause: 'Dieses Gerät unterstützt kein AR.',
      remedy:
        'Gäste können die Nummern der Schilder eintippen. Nimm zum Scannen ein anderes Gerät.',
    },
    undetermined: {
      cause: 'Die Kamera ist noch nicht erlaubt.',
      remedy: 'Erlaube sie, wenn das Gerät fragt.',
    },
    denied: {
      cause: 'Der Zugriff auf die Kamera ist aus.',
      remedy: 'Erlaube ihn in den Einstellungen des Geräts.',
    },
    startFailure: {
      cause: 'Die Kamera hat kein Bild geliefert.',
      remedy:
        'Mach die Linse frei und schließ andere Kamera-Apps. Installiere oder aktualisiere unter Android „Google Play-Dienste für AR“.',
    },
    notTracking: {
      cause: 'Die Kamera findet sich nicht zurecht.',
      remedy: 'Mach die Linse frei, richte sie in einen hellen Raum und teste noch mal.',
    },
    markersSlow: {
      cause: 'Nach einer Minute waren nicht alle Schilder bereit.',
      remedy:
        'Teste noch mal und richte die Kamera in einen hellen Raum. Bleibt es langsam, nimm ein neueres Gerät oder weniger Marker.',
    },
    timeout: {
      cause: 'Das Gerät hat nicht rechtzeitig geantwortet.',
      remedy: 'Starte es neu und teste noch mal.',
    },
    unexpectedError: {
      cause: 'Ein Fehler hat diesen Test abgebrochen.',
      remedy: 'Starte das Gerät neu. Passiert es wieder, schick einen Screenshot der Fehlerliste.',
    },
  },
  errorLog: {
    title: 'Fehlerliste',
    empty: 'Bisher gab es keine Fehler.',
    showAll: 'Alle {{entryCount}} zeigen',
  },
  walk: {
    title: 'Schilder prüfen',
    introduction: 'Scanne jedes Schild in dem Licht, das auch die Gäste haben.',
    start: 'Rundgang starten',
    continue: 'Weiter scannen',
    continueIn: 'Weiter in {{room}}',
    showList: 'Ergebnisse zeigen',
    openList: 'Ergebnisse zeigen: {{recognizedCount}}/{{plaqueCount}}',
    listTitle: 'Schilder',
    withoutRoom: 'Ohne Raum',
    progress: '{{recognizedCount}} von {{plaqueCount}} erkannt',
    next: 'Als Nächstes',
    complete: 'Alle Schilder wurden erkannt.',
    remedy:
      'Die Zeit zählt, sobald die Kamera stillhält. Wird ein Schild langsam oder gar nicht erkannt, achte auf Spiegelungen, schwaches Licht und die Größe des Drucks.',
    filter: 'Nur offene und langsame',
    statuses: { recognized: 'Erkannt', slow: 'Langsam', pending: 'Noch offen' },
    clear: {
      action: 'Neuer Rundgang',
      title: 'Neuen Rundgang starten?',
      message: 'Die bisherigen Ergebnisse werden gelöscht. Funde und Figuren bleiben.',
      confirm: 'Ergebnisse löschen',
    },
  },
};
