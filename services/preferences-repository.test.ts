import { createMemoryKeyValueStorage } from '@/dev/storage/memory-key-value-storage';
import { parsePreferences } from '@/domain/preferences';

import { createPreferencesRepository, PREFERENCES_KEY } from './preferences-repository';

const OBJECT_IDS = ['sphere', 'cone', 'ring'];

function loadStoredJson(json: string) {
  const storage = createMemoryKeyValueStorage();
  storage.setString(PREFERENCES_KEY, json);
  return createPreferencesRepository({
    keyValueStorage: storage,
    settingsStorage: createMemoryKeyValueStorage(),
    logError: jest.fn(),
  }).loadPreferences(OBJECT_IDS);
}

test.each([
  '',
  '{"language":"d',
  'null',
  '42',
  '"text"',
  '[]',
  '{"language":"fr","searchTutorialDone":"yes","buildTutorialDone":1,"hintOrder":{},"lastArtistName":7}',
])('falls back to the defaults for the stored value %p', (json) => {
  expect(loadStoredJson(json)).toEqual(parsePreferences({}, OBJECT_IDS));
});

test('keeps a valid field beside a corrupt one', () => {
  expect(loadStoredJson('{"language":"de","hintOrder":5}')).toMatchObject({
    language: 'de',
    hintOrder: OBJECT_IDS,
  });
});

test('reads the known fields of a later format version', () => {
  expect(loadStoredJson('{"version":2,"language":"de","theme":"dark"}')).toEqual({
    ...parsePreferences({}, OBJECT_IDS),
    language: 'de',
  });
});
