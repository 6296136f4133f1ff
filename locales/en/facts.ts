export const facts = {
  found: 'You found: {{name}}',
  foundTitle: 'You found',
  about: 'About this work',
  quiz: 'Quiz · {{title}}',
  correct: 'That’s right!',
  incorrect: 'Not quite – try again',
  hideExplanation: 'Hide the explanation',
  correctAnswer: 'Right answer',
  incorrectAnswer: 'Wrong answer',
};
