export const ending = {
  title: 'You found them all!',
  subtitle: 'You have an artist’s eye.',
  ofAllFound: 'of 12 found',
  objectsFound: 'objects found',
  sculpturesSeen: 'sculptures seen',
  quizzesRight_one: 'quiz right first time',
  quizzesRight_other: 'quizzes right first time',
  collectInGallery_one: 'Collect it in the Gallery',
  collectInGallery_other: 'Collect them in the Gallery',
  collectFirstMessage_one: 'Collect it there, and you can build with it.',
  collectFirstMessage_other: 'Collect them there, and you can build with them.',
  buildAnyway: 'Go on to the Workshop',
};
