export const facts = {
  found: 'You found: {{name}}',
  foundTitle: 'You found',
  about: 'About this work',
  quiz: 'Quiz · {{title}}',
  correct: 'That’s right!',
  incorrect: 'Not quite – try again',
  showPhoto: 'Show the whole photo',
  correctAnswer: 'Right answer',
  incorrectAnswer: 'Wrong answer',
};
