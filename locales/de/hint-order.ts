import type { hintOrder as english } from '../en/hint-order';

export const hintOrder: typeof english = {
  title: 'Reihenfolge der Hinweise',
  instruction: 'Verschiebe die Hinweise und plane deinen Weg.',
  statuses: { locked: 'Versteckt', found: 'Gefunden', collected: 'Gesammelt' },
  next: 'Jetzt dran',
  moveToFront: 'Vorziehen',
  moveToFrontLabel: 'Vorziehen: {{title}}',
  handleLabel: 'Position von {{title}}',
  position: '{{position}} von {{rowCount}}',
  moveUp: 'Nach oben',
  moveDown: 'Nach unten',
  moved: 'Auf Platz {{position}} verschoben',
};
