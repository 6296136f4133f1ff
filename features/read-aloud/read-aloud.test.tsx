import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { createFakeSpeech } from '@/dev/speech/fake-speech';
import { splitSentences } from '@/domain/sentences';
import { readAloud } from '@/locales/en';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

async function pressToggle() {
  fireEvent.press(screen.getByRole('switch', { name: readAloud.toggle }));
  await advanceTime(500);
}

async function startReadingHome(options = {}) {
  const app = await renderApp('nothing_found', options);
  await pressToggle();
  return app;
}

test('is silent by default', async () => {
  const { speech } = await renderApp('nothing_found');

  await advanceTime(10_000);

  expect(speech.spokenTexts).toEqual([]);
});

test('marks the sentence that is being read', async () => {
  const { speech } = await startReadingHome();
  const [, secondSentence] = splitSentences(testContent.objects[0].hintEn);
  for (let step = 0; step < 100 && speech.getCurrentText() !== secondSentence; step++) {
    await advanceTime(200);
  }

  const { style } = screen.getByText(secondSentence).props;

  expect(StyleSheet.flatten(style).backgroundColor).toBe(colorTokens.highlight);
});

test.each([
  ['it is switched off', pressToggle],
  ['its screen is left', () => pressButton('Settings')],
  ['the app leaves the foreground', () => setAppState('background')],
])('stops when %s', async (_event, interruptSpeech) => {
  const { speech } = await startReadingHome();
  expect(speech.getCurrentText()).not.toBeNull();

  await interruptSpeech();

  expect(speech.getCurrentText()).toBeNull();
});

test('explains why the Hunt cannot use the camera', async () => {
  const { speech } = await startReadingHome({ cameraStatus: 'denied' });

  await pressButton('Hunt');
  await advanceTime(10_000);

  expect(speech.spokenTexts).toContain('Camera access is off.');
});

test('is silent while a screen reader runs', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  const { speech } = await startReadingHome();

  expect(speech.getCurrentText()).toBeNull();
});

test('says that the language has no voice', async () => {
  await startReadingHome({ dependencies: { speech: createFakeSpeech(['de']) } });

  expect(screen.getByText(readAloud.missingVoice)).toBeOnTheScreen();
});

test('switches itself off without a voice', async () => {
  await startReadingHome({ dependencies: { speech: createFakeSpeech(['de']) } });

  expect(screen.getByRole('switch', { name: readAloud.toggle })).not.toBeChecked();
});
