export const facts = {
  found: 'You found: {{name}}',
  about: 'About this work',
  quiz: 'Quiz · {{title}}',
  correct: 'That’s right!',
  incorrect: 'Not quite – try again',
  correctAnswer: 'Right answer',
  incorrectAnswer: 'Wrong answer',
};
