import type { facts as english } from '../en/facts';

export const facts: typeof english = {
  found: 'Dein Fund: {{name}}',
  foundTitle: 'Dein Fund',
  about: 'Über dieses Werk',
  quiz: 'Quiz · {{title}}',
  correct: 'Richtig!',
  incorrect: 'Nicht ganz – noch mal!',
  showPhoto: 'Ganzes Foto zeigen',
  correctAnswer: 'Richtige Antwort',
  incorrectAnswer: 'Falsche Antwort',
};
