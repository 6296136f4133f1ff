export const onboarding = {
  introduction:
    'Today you are the artist. Twelve things are hiding in the sculptures around you. Find them, then build a figure of your own.',
  pictureDescription: 'A king built from a flowerpot, a pebble, a plate and two spoons',
  start: 'Let’s go',
  privacyNote: 'No account. Your work stays with you.',
};
