import type { loan as english } from '../en/loan';

export const loan: typeof english = {
  nextVisitor: 'Nächster Gast',
  handover: {
    title: 'Nächster Gast?',
    message: 'Alle Funde, Figuren und Namen werden gelöscht.',
    confirm: 'Neu anfangen',
  },
  postcards: {
    invitation: 'Fotografiere vorher deine Postkarten.',
    open: 'Postkarte {{postcardNumber}} zeigen',
  },
  idle: {
    title: 'Bist du es noch?',
    figureCount_one: '{{count}} Figur',
    figureCount_other: '{{count}} Figuren',
    resume: 'Ja, weitermachen',
    newVisitor: 'Ich bin neu hier',
    note: 'Wer neu ist, fängt von vorn an.',
  },
};
