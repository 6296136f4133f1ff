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
      text: 'A riddle and a photo lead you to the next sculpture. You choose the order.',
    },
    scan: {
      title: 'Scan the plaque',
      text: 'Point your camera at the pattern on the plinth and hold still. Or type its number.',
    },
    collect: {
      title: 'Tap and collect',
      text: 'Tap the object when it appears. Then collect it in the Gallery, ready for building.',
    },
    add: {
      title: 'Pick your material',
      text: 'This is your workshop. Tap one of your finds to put it on the plinth.',
    },
    join: {
      title: 'Join the parts',
      text: 'Drag one part onto another. A gold dot shows that they hold together.',
    },
    shape: {
      title: 'Resize and turn',
      text: 'Pinch, or tap + and −. Drag the round handle to turn a part. An eye or a belly? You decide.',
    },
    sign: {
      title: 'Make it yours',
      text: 'Bronze, wood or bright blue? Choose a surface, then give your work a title and sign it.',
    },
  },
};
