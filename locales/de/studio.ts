import type { studio as english } from '../en/studio';

export const studio: typeof english = {
  creationCount: '{{creationCount}} von {{maxCount}} Werken',
  newFigure: 'Neue Figur',
  emptyTitle: 'Noch keine Werke – bau deine erste Figur',
  emptyMessage: 'Verbinde deine Fundstücke, signiere dein Werk und stell es hier aus.',
  draft: 'Entwurf',
  copy: 'Kopie {{copyNumber}}',
  copySuffix: '(Kopie {{copyNumber}})',
  untitled: 'Ohne Titel',
  unsigned: 'Unsigniert',
  figureLabel: 'Die Figur auf ihrem Sockel',
  backToStudio: 'Zum Atelier',
  actions: {
    menu: 'Aktionen für {{title}}',
    open: 'Öffnen',
    openInWorkshop: 'In der Werkstatt öffnen',
    duplicate: 'Kopieren',
    rename: 'Umbenennen',
    delete: 'Löschen',
    duplicated: 'Eine Kopie steht jetzt in deinem Atelier',
    duplicateFailed: 'Das Werk ließ sich nicht kopieren. Versuch es bitte noch einmal.',
    deleted: 'Werk gelöscht',
    deleteFailed: 'Das Werk ließ sich nicht löschen. Es ist noch in deinem Atelier.',
  },
  deleteConfirmation: {
    title: '„{{title}}“ löschen?',
    message: 'Das lässt sich nicht rückgängig machen. Deine gesammelten Objekte behältst du.',
  },
  limit: {
    title: 'Dein Atelier ist voll',
    message:
      'Hier haben {{maxCount}} Werke Platz. Lösche zuerst eins, damit ein neues hineinpasst.',
    confirm: 'OK',
  },
  form: {
    signTitle: 'Signiere dein Werk',
    signSubmit: 'Im Atelier speichern',
    renameTitle: 'Werk umbenennen',
    renameSubmit: 'Speichern',
    signaturePlaceholder: 'Dein Name',
    characterCount: '{{length}} von {{maxLength}} Zeichen',
    artistName: {
      label: 'Künstlername',
      placeholder: 'Echt oder ausgedacht',
      empty: 'Signiere mit einem Künstlernamen.',
      tooLong: 'Kürze den Namen auf {{maxLength}} Zeichen.',
    },
    title: {
      label: 'Titel',
      placeholder: 'Wie heißt deine Figur?',
      empty: 'Gib deinem Werk einen Titel.',
      tooLong: 'Kürze den Titel auf {{maxLength}} Zeichen.',
    },
  },
  discardConfirmation: {
    title: 'Eingaben verwerfen?',
    message: 'Deine Figur bleibt, wie sie ist. Nur der neue Text geht verloren.',
    keepEditing: 'Weiterschreiben',
    discard: 'Verwerfen',
  },
  detail: {
    justSigned: 'Neu ausgestellt',
    foundObjects: 'Fundstücke',
    mixedMedia: 'Mischtechnik',
    partCount_one: '{{count}} Teil',
    partCount_other: '{{count}} Teile',
  },
  notFound: {
    title: 'Dieses Werk steht nicht in deinem Atelier',
    message: 'Vielleicht wurde es gelöscht.',
  },
  readFailure: {
    title: 'Das Werk ließ sich nicht öffnen',
    message: 'Es wurde nichts gelöscht. Versuch es bitte noch einmal.',
  },
  noParts: {
    title: 'Noch nichts zu signieren',
    message: 'Deine Figur braucht mindestens ein Teil.',
  },
};
