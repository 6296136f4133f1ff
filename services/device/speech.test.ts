import { getAvailableVoicesAsync, speak } from 'expo-speech';

import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
}));

function installVoices(...voices) {
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(
    voices.map(([identifier, language, quality = 'Default']) => ({
      identifier,
      name: identifier,
      language,
      quality,
    })),
  );
}

test.each([
  ['a network voice', 'de-de-x-nfh-network', 'de-DE'],
  ['an alias that lets the engine choose', 'de-DE-language', 'de-DE'],
  ['a novelty voice', 'com.apple.eloquence.de-DE.Grandpa', 'de-DE'],
  ['a voice of another language', 'en-gb-x-rjs-local', 'en-GB'],
])('finds no German voice in %s', async (_description, identifier, locale) => {
  installVoices([identifier, locale]);

  expect(await deviceSpeech.findVoice('de')).toBeNull();
});

test('prefers the enhanced on-device voice of the main region', async () => {
  installVoices(
    ['de-at-local', 'de-AT', 'Enhanced'],
    ['de-de-compact-local', 'de-DE'],
    ['de-de-x-nfh-network', 'de-DE', 'Enhanced'],
    ['de-de-x-nfh-local', 'de-DE', 'Enhanced'],
  );

  expect(await deviceSpeech.findVoice('de')).toMatchObject({ identifier: 'de-de-x-nfh-local' });
});

test('speaks with the named voice and a language without region', async () => {
  installVoices(['de-de-x-nfh-local', 'de-DE']);
  jest.mocked(speak).mockImplementation((_text, options) => options.onDone());

  await deviceSpeech.speak('Hallo', await deviceSpeech.findVoice('de'));

  expect(speak).toHaveBeenCalledWith(
    'Hallo',
    expect.objectContaining({ voice: 'de-de-x-nfh-local', language: 'de' }),
  );
});
