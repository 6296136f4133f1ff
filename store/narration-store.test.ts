import { createFakeSpeech } from '@/dev/speech/fake-speech';

import { createNarrationStore } from './narration-store';

jest.useFakeTimers();

function createNarration({ isEnabled = true, speech = createFakeSpeech() } = {}) {
  const callbacks = { onMissingVoice: jest.fn(), onError: jest.fn() };
  const store = createNarrationStore({ speech, ...callbacks });
  const { addPassage, setIsEnabled } = store.getState();
  setIsEnabled(isEnabled);
  const addTexts = (...texts) => addPassage({ texts, language: 'en' });
  return { store, speech, addTexts, setIsEnabled, ...callbacks };
}

test('speaks a passage sentence by sentence', async () => {
  const { speech, addTexts } = createNarration();

  addTexts('Shore Bird', 'Look at the tail. It was a shell.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['Shore Bird', 'Look at the tail.', 'It was a shell.']);
});

test('reports the sentence that is being spoken', async () => {
  const { store, addTexts } = createNarration();
  const text = 'Look. It was a scallop shell once.';

  addTexts(text);
  await jest.advanceTimersByTimeAsync(1000);

  expect(store.getState().currentSentence).toEqual({ text, sentenceIndex: 1 });
});

test('reports no sentence after the passage', async () => {
  const { store, addTexts } = createNarration();

  addTexts('Look.');
  await jest.runAllTimersAsync();

  expect(store.getState().currentSentence).toBeNull();
});

test('stops a passage that is removed', async () => {
  const { speech, addTexts } = createNarration();
  const removePassage = addTexts('Look at the tail. It was a shell.');
  await jest.advanceTimersByTimeAsync(500);

  removePassage();
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual([]);
});

test('interrupts a passage for a later one and does not resume it', async () => {
  const { speech, addTexts } = createNarration();
  addTexts('A long riddle about a bird.');
  await jest.advanceTimersByTimeAsync(500);

  addTexts('A fact.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['A fact.']);
});

test('finishes a passage before a deferred one', async () => {
  const { store, speech, addTexts } = createNarration();
  addTexts('A long riddle about a bird.');
  await jest.advanceTimersByTimeAsync(500);

  store.getState().addPassage({ texts: ['Step closer.'], language: 'en', isDeferred: true });
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['A long riddle about a bird.', 'Step closer.']);
});

test('speaks both of two passages that appear together', async () => {
  const { speech, addTexts } = createNarration();

  addTexts('A riddle.');
  addTexts('A message.');
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['A message.', 'A riddle.']);
});

test('speaks only the latest passage when switched on', async () => {
  const { speech, addTexts, setIsEnabled } = createNarration({ isEnabled: false });
  addTexts('A riddle.');
  addTexts('A fact.');
  await jest.runAllTimersAsync();

  setIsEnabled(true);
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['A fact.']);
});

test('speaks once when switched off and on during the voice lookup', async () => {
  const { speech, addTexts, setIsEnabled } = createNarration();
  addTexts('A fact.');

  setIsEnabled(false);
  setIsEnabled(true);
  await jest.runAllTimersAsync();

  expect(speech.spokenTexts).toEqual(['A fact.']);
});

test('reports a missing voice instead of speaking', async () => {
  const { speech, addTexts, onMissingVoice } = createNarration({
    speech: createFakeSpeech(['de']),
  });

  addTexts('A fact.');
  await jest.runAllTimersAsync();

  expect(onMissingVoice).toHaveBeenCalledTimes(1);
  expect(speech.spokenTexts).toEqual([]);
});

test('reports the error of a failing engine', async () => {
  const error = new Error('engine failed');
  const { addTexts, onError } = createNarration({
    speech: { ...createFakeSpeech(), speak: () => Promise.reject(error) },
  });

  addTexts('A fact.');
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledWith(error);
});
