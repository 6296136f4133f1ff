export const floorPlan = {
  title: 'Floor plan',
  floor: 'Floor',
  count: '{{foundCount}}/{{objectCount}} found',
  shortCount: '{{foundCount}}/{{objectCount}}',
  noObjects: 'Just for looking',
  nextHint: 'Next hint',
  startHere: 'Start here',
  startHereLabel: 'Start here: {{roomName}}',
  captions: {
    tapRoom: 'Tap a room to hunt there first.',
    chooseRoom: 'Choose the room where you want to hunt first.',
    next: 'Your next hint leads to this room.',
    nothingHidden: 'Nothing is left to find in this room.',
    allFound: 'You have searched every room.',
  },
  empty: {
    title: 'No floor plan',
    message: 'The picture in each hint shows you which sculpture to look for.',
  },
};
