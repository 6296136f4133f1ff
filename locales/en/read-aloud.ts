export const readAloud = {
  toggle: 'Read aloud',
  missingVoice: 'This device has no English voice. A grown-up can add one in its speech settings.',
  failure: 'Reading aloud did not work. Tap the speaker to try again.',
};
