import config from './app.config';

jest.mock('./content/generated/content.json', () => ({ museum: { appName: 'The "Hunt"' } }));

test('escapes the quotes of appName for InfoPlist.strings', () => {
  expect(config.locales).toMatchObject({
    de: { ios: { NSMicrophoneUsageDescription: 'The \\"Hunt\\" nimmt nie Ton auf.' } },
    en: { ios: { NSMicrophoneUsageDescription: 'The \\"Hunt\\" never records sound.' } },
  });
});

test('keeps the quotes of appName in Info.plist', () => {
  expect(config.ios?.infoPlist?.NSMicrophoneUsageDescription).toBe(
    'The "Hunt" never records sound.',
  );
});
