import type { home as english } from '../en/home';

export const home: typeof english = {
  foundSuffix: '/12 gefunden',
  collectedSuffix: '/12 gesammelt',
  opensGallery: 'Öffnet die Galerie',
  uncollected_one: 'Ein Fund wartet in der Galerie',
  uncollected_other: '{{count}} Funde warten in der Galerie',
  changeOrder: 'Reihenfolge',
  lookFor: 'Gesucht: {{clue}}',
  closeUp: 'Nahaufnahme von einem Teil der Skulptur',
  showWholeSculpture: 'Ganze Skulptur zeigen',
  showCloseUp: 'Ausschnitt zeigen',
  opensFloorPlan: 'Öffnet den Raumplan',
  startScanning: 'Jetzt scannen',
  allFoundMessage: 'Du hast ein Auge für Kunst. Was machst du aus deinen zwölf Fundstücken?',
  collectFirst: 'Funde sammeln',
  openWorkshop: 'Bau deine Figur',
};
