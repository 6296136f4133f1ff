import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from './language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['de', 'en'], 'de'],
  [['tr', 'de', 'en'], 'de'],
  [['fr', null], 'en'],
])('maps the preferred languages %j to %s', (languageCodes, expectedLanguage) => {
  (getLocales as jest.Mock).mockReturnValue(
    languageCodes.map((languageCode) => ({ languageCode })),
  );

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
