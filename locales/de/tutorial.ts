import type { tutorial as english } from '../en/tutorial';

export const tutorial: typeof english = {
  titles: { search: 'So suchst du', build: 'So baust du' },
  next: 'Weiter',
  pagePosition: 'Schritt {{pageNumber}} von {{pageCount}}',
  cards: {
    artist: {
      title: 'Du machst die Kunst',
      text: 'Deine Skulpturen baust du aus Fundstücken. Zwölf davon verstecken sich in diesem Museum.',
    },
    hint: {
      title: 'Folge dem Hinweis',
      text: 'Ein Rätsel und ein Foto führen dich zur nächsten Skulptur. Die Reihenfolge bestimmst du.',
    },
    scan: {
      title: 'Scanne das Schild',
      text: 'Richte die Kamera auf das Muster am Sockel und halte still. Oder tippe die Nummer ein.',
    },
    collect: {
      title: 'Antippen und sammeln',
      text: 'Tippe das Objekt an, sobald es erscheint. In der Galerie sammelst du es zum Bauen ein.',
    },
    add: {
      title: 'Wähle dein Material',
      text: 'Das ist deine Werkstatt. Tippe ein Fundstück an, und es landet auf dem Sockel.',
    },
    join: {
      title: 'Verbinde die Teile',
      text: 'Zieh ein Teil auf ein anderes. Ein goldener Punkt zeigt, dass beide zusammenhalten.',
    },
    shape: {
      title: 'Vergrößern und drehen',
      text: 'Nimm zwei Finger oder + und −. Am runden Griff drehst du ein Teil. Auge oder Bauch? Du entscheidest.',
    },
    sign: {
      title: 'Mach es zu deinem Werk',
      text: 'Bronze, Holz oder Knallblau? Wähle eine Oberfläche, gib dem Werk einen Titel und signiere es.',
    },
  },
};
