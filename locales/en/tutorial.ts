export const tutorial = {
  titles: { search: 'How to search', build: 'How to build' },
  next: 'Next',
  pagePosition: 'Step {{pageNumber}} of {{pageCount}}',
  cards: {
    artist: {
      title: 'You are the artist',
      text: 'You build your sculptures from things you find. Twelve of them are hiding in this museum.',
    },
    hint: {
      title: 'Follow the hint',
      text: 'A riddle and a close-up show you a detail. Which sculpture does it belong to?',
    },
    scan: {
      title: 'Scan the plaque',
      text: 'Step closer until the pattern on the plinth fills the frame. Hold still. Or type its number.',
    },
    collect: {
      title: 'Tap and collect',
      text: 'Tap the object when it appears. Then collect it in the Gallery, ready for building.',
    },
    add: {
      title: 'Pick your material',
      text: 'Tap one of your finds, or drag it onto your figure. A gold dot shows where it will stick.',
    },
    transform: {
      title: 'Resize and turn',
      text: 'Tap a part. Change its size with +\u00A0and\u00A0−. Drag the round handles to turn it.',
    },
    mirror: {
      title: 'One arm, two arms',
      text: 'Tap a part, then Mirror. Its twin appears on the other side.',
    },
    orbit: {
      title: 'Look from every side',
      text: 'Swipe beside your figure to turn the view. What is still missing at the back?',
    },
    sign: {
      title: 'Make it yours',
      text: 'Bronze, wood or bright blue? Choose a surface, then give your work a title and sign it.',
    },
  },
};
