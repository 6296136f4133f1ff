import { mmkvFiles } from '@/tests/storage/fake-mmkv';

import { createDeviceKeyValueStorage } from './key-value-storage';

jest.mock('react-native-mmkv-storage', () => require('@/tests/storage/fake-mmkv'));

test('throws when MMKV reports success without storing the value', () => {
  const storage = createDeviceKeyValueStorage('default');
  jest.spyOn(mmkvFiles.get('default')!, 'setString').mockReturnValue(true);

  expect(() => storage.setString('name', 'Mia')).toThrow('did not store');
});

test('returns null for a key after erase', () => {
  const storage = createDeviceKeyValueStorage('default');
  storage.setString('name', 'Mia');

  storage.erase();

  expect(storage.getString('name')).toBeNull();
});
