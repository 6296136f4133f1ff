import type { facts as english } from '../en/facts';

export const facts: typeof english = {
  found: 'Dein Fund: {{name}}',
  foundTitle: 'Dein Fund',
  about: 'Über dieses Werk',
  quiz: 'Quiz · {{title}}',
  correct: 'Richtig!',
  incorrect: 'Nicht ganz – noch\u00A0mal!',
  hideExplanation: 'Erklärung ausblenden',
  correctAnswer: 'Richtige Antwort',
  incorrectAnswer: 'Falsche Antwort',
};
