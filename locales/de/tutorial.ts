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
      text: 'Ein Rätsel und ein Foto verraten dir nur ein kleines Stück. Zu welcher Skulptur gehört es?',
    },
    scan: {
      title: 'Scanne das Schild',
      text: 'Geh nah heran, bis das Muster am Sockel den Rahmen füllt. Halte still. Oder tippe die Nummer ein.',
    },
    collect: {
      title: 'Antippen und sammeln',
      text: 'Tippe das Objekt an, sobald es erscheint. In der Galerie sammelst du es zum Bauen ein.',
    },
    add: {
      title: 'Wähle dein Material',
      text: 'Tippe ein Fundstück an oder zieh es an deine Figur. Ein goldener Punkt zeigt, wo es hält.',
    },
    transform: {
      title: 'Vergrößern und drehen',
      text: 'Tippe ein Teil an. Mit +\u00A0und\u00A0− änderst du die Größe. Zieh an den runden Griffen, um es zu drehen.',
    },
    mirror: {
      title: 'Aus eins mach zwei',
      text: 'Tippe auf ein Teil und dann auf „Spiegeln“. Sein Zwilling erscheint auf der anderen Seite.',
    },
    orbit: {
      title: 'Schau von allen Seiten',
      text: 'Wische neben deiner Figur, um die Ansicht zu drehen. Was fehlt hinten noch?',
    },
    sign: {
      title: 'Dein eigenes Werk',
      text: 'Bronze, Holz oder Knallblau? Wähle eine Oberfläche, gib dem Werk einen Titel und signiere es.',
    },
  },
};
